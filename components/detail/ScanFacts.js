// When and where a scan was made, and when else its code was scanned.
import { t } from '../../locales';
import { sessionTitle } from '../../utils/sessionText';
import { fullTime } from '../../utils/times';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';

// Six decimals are about 10 cm.
const DECIMALS = 6;

function placeOf({ locationStatus, latitude, longitude, accuracyM }) {
  if (locationStatus !== 'ok') return t(`detail.${locationStatus}`);
  const coordinates = t('detail.coordinates', {
    latitude: latitude.toFixed(DECIMALS),
    longitude: longitude.toFixed(DECIMALS),
  });
  if (accuracyM === null) return coordinates;
  return `${coordinates} ${t('detail.accuracy', { metres: Math.ceil(accuracyM) })}`;
}

export default function ScanFacts({ scan, session, others }) {
  return (
    <>
      <Card>
        <DetailRow label={t('detail.date')}>{fullTime(scan.scannedAt)}</DetailRow>
        {session && <DetailRow label={t('detail.session')}>{sessionTitle(session)}</DetailRow>}
        {scan.locationStatus !== 'off' && (
          <DetailRow label={t('detail.place')}>{placeOf(scan)}</DetailRow>
        )}
      </Card>
      {others.total > 0 && (
        <Card title={t('detail.others', { count: others.total })}>
          {others.latest.map(({ id, scannedAt, sessionName }) => (
            <AppText key={id}>
              {[fullTime(scannedAt), sessionName].filter(Boolean).join(' · ')}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
}
