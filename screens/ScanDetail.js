// One scan in full.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import Badge from '../components/Badge';
import Card from '../components/Card';
import DeleteAction from '../components/DeleteAction';
import LongText from '../components/detail/LongText';
import ScanActions from '../components/detail/ScanActions';
import ScanFacts from '../components/detail/ScanFacts';
import Fact from '../components/Fact';
import HeaderBar from '../components/HeaderBar';
import Line from '../components/Line';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import PageScroll from '../components/PageScroll';
import StoredImage from '../components/StoredImage';
import Tap from '../components/Tap';
import Words from '../components/Words';
import { FORMATS } from '../constants/formats';
import { RADIUS } from '../constants/metrics';
import { useRouteId } from '../hooks/useRouteId';
import { useScanBatches } from '../hooks/useScanBatches';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
import { showControls } from '../utils/text';

async function readDetail(store, id) {
  const scan = await store.scans.get(id);
  if (!scan) return null;
  return {
    scan,
    session: await store.sessions.get(scan.sessionId),
    others: await store.scans.othersLike(scan),
  };
}

function Detail({ scan, session, others }) {
  return (
    <PageScroll>
      {scan.thumbnailPath && (
        <Tap
          aria-label={say('detail.photo')}
          onPress={() => router.navigate(`/scan/${scan.id}/photo`)}
        >
          <StoredImage path={scan.thumbnailPath} fit="contain" style={styles.photo} />
        </Tap>
      )}
      <Card>
        <Line wrap>
          <Badge label={FORMATS[scan.format].label} />
          {scan.isDuplicate ? <Badge label={say('scan.duplicate')} tone="warning" /> : null}
          {scan.edited ? <Badge label={say('detail.edited')} tone="muted" /> : null}
        </Line>
        <LongText text={scan.text} />
        {scan.text.includes('\uFFFD') && (
          <Words kind="label" tone="warning">
            {say('detail.binary')}
          </Words>
        )}
        {scan.note !== '' && <Fact label={say('detail.note')}>{scan.note}</Fact>}
        <ScanActions scan={scan} />
      </Card>
      {scan.edited ? (
        <Card>
          <Fact label={say('detail.original')}>{showControls(scan.rawText)}</Fact>
        </Card>
      ) : null}
      <ScanFacts scan={scan} session={session} others={others} />
    </PageScroll>
  );
}

export default function ScanDetail() {
  const id = useRouteId();
  const query = useStored(['detail', id], ({ store }) => readDetail(store, id));
  const batches = useScanBatches();

  return (
    <Page>
      <HeaderBar
        title={say('detail.title')}
        right={
          query.data && (
            <DeleteAction
              title={say('detail.deleteTitle')}
              message={say('common.noUndo')}
              remove={() => batches.remove({ seqs: [query.data.scan.seq] })}
            />
          )
        }
      />
      <Loaded query={query} missing={say('missing.scan')}>
        {(detail) => <Detail {...detail} />}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { height: 180, borderRadius: RADIUS.card } });
