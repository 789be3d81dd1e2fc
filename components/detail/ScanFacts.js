// When and where a scan was made, and when else its code was scanned.
import { say } from '../../locales';
import { sessionTitle } from '../../utils/sessionText';
import { fullTime } from '../../utils/times';
import Card from '../Card';
import Fact from '../Fact';
import Words from '../Words';

// Six decimals are about 10 cm.
const DECIMALS = 6;

function placeOf({ locationStatus, latitude, longitude, accuracyM }) {
  if (locationStatus !== 'ok') return say(`detail.${locationStatus}`);
  const coordinates = say('detail.coordinates', {
    latitude: latitude.toFixed(DECIMALS),
    longitude: longitude.toFixed(DECIMALS),
  });
  if (accuracyM === null) return coordinates;
  return `${coordinates} ${say('detail.accuracy', { metres: Math.ceil(accuracyM) })}`;
}

export default function ScanFacts({ scan, session, others }) {
  return (
    <>
      <Card>
        <Fact label={say('detail.date')}>{fullTime(scan.scannedAt)}</Fact>
        {session && <Fact label={say('detail.session')}>{sessionTitle(session)}</Fact>}
        {scan.locationStatus !== 'off' && <Fact label={say('detail.place')}>{placeOf(scan)}</Fact>}
      </Card>
      {others.total > 0 && (
        <Card title={say('detail.others', { count: others.total })}>
          {others.latest.map(({ id, scannedAt, sessionName }) => (
            <Words key={id}>{[fullTime(scannedAt), sessionName].filter(Boolean).join(' · ')}</Words>
          ))}
        </Card>
      )}
    </>
  );
}
