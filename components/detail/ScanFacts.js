// When and where a scan was made, and when else its code was scanned.
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { useScannerState } from '../../contexts/CoreContext';
import { t } from '../../locales';
import { itemCount, joinFacts, sessionTitle } from '../../utils/sessionText';
import { fullTime } from '../../utils/times';
import { visibleText } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';
import ListGroup from '../ui/ListGroup';

// Six decimals are about 10 cm.
const DECIMALS = 6;

function placeOf({ locationStatus, latitude, longitude, accuracyM }, locating) {
  if (locationStatus !== 'ok') return t(`detail.${locating ? 'locating' : locationStatus}`);
  const coordinates = t('detail.coordinates', {
    latitude: latitude.toFixed(DECIMALS),
    longitude: longitude.toFixed(DECIMALS),
  });
  if (accuracyM === null) return coordinates;
  return `${coordinates} ${t('detail.accuracy', { metres: Math.ceil(accuracyM) })}`;
}

export default function ScanFacts({ scan, session, others }) {
  const locating = useScannerState((state) => state.locating.includes(scan.id));
  const facts = [
    ['detail.note', scan.note],
    ['quantity.label', scan.quantity > 1 && itemCount(scan.quantity)],
    ['detail.original', scan.edited && visibleText(scan.rawText)],
    ['detail.date', fullTime(scan.scannedAt)],
    ['detail.session', session && sessionTitle(session)],
    ['detail.place', scan.locationStatus !== 'off' && placeOf(scan, locating)],
  ].filter(([, value]) => value);

  return (
    <>
      <Card style={styles.facts}>
        <ListGroup>
          {facts.map(([key, value]) => (
            <DetailRow key={key} label={t(key)}>
              {value}
            </DetailRow>
          ))}
        </ListGroup>
      </Card>
      {others.total > 0 && (
        <Card title={t('detail.others', { count: others.total })}>
          {others.latest.map(({ id, scannedAt, sessionName, quantity }) => (
            <AppText key={id}>
              {joinFacts(fullTime(scannedAt), sessionName, quantity > 1 && itemCount(quantity))}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ facts: { paddingVertical: SPACE.xs } });
