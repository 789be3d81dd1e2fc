// One scan in full.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import ScanActions from '../components/detail/ScanActions';
import ScanFacts from '../components/detail/ScanFacts';
import { useScanDetail } from '../components/detail/useScan';
import AppText from '../components/ui/AppText';
import Badge from '../components/ui/Badge';
import Card from '../components/ui/Card';
import DeleteButton from '../components/ui/DeleteButton';
import DetailRow from '../components/ui/DetailRow';
import HeaderBar from '../components/ui/HeaderBar';
import LongText from '../components/ui/LongText';
import Page from '../components/ui/Page';
import PageScroll from '../components/ui/PageScroll';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import StoredImage from '../components/ui/StoredImage';
import Touchable from '../components/ui/Touchable';
import { FORMATS } from '../constants/formats';
import { RADIUS } from '../constants/metrics';
import { useRouteId } from '../hooks/useRouteId';
import { useScanBatches } from '../hooks/useScanBatches';
import { t } from '../locales';
import { showControls } from '../utils/text';

function Detail({ scan, session, others }) {
  return (
    <PageScroll>
      {scan.thumbnailPath && (
        <Touchable
          aria-label={t('detail.photo')}
          onPress={() => router.navigate(`/scan/${scan.id}/photo`)}
        >
          <StoredImage path={scan.thumbnailPath} fit="contain" style={styles.photo} />
        </Touchable>
      )}
      <Card>
        <Row wrap>
          <Badge label={FORMATS[scan.format].label} />
          {scan.isDuplicate ? <Badge label={t('scan.duplicate')} tone="warning" /> : null}
          {scan.edited ? <Badge label={t('detail.edited')} tone="muted" /> : null}
        </Row>
        <LongText text={scan.text} />
        {scan.text.includes('\uFFFD') && (
          <AppText variant="label" tone="warning">
            {t('detail.binary')}
          </AppText>
        )}
        {scan.note !== '' && <DetailRow label={t('detail.note')}>{scan.note}</DetailRow>}
        <ScanActions scan={scan} />
      </Card>
      {scan.edited ? (
        <Card>
          <DetailRow label={t('detail.original')}>{showControls(scan.rawText)}</DetailRow>
        </Card>
      ) : null}
      <ScanFacts scan={scan} session={session} others={others} />
    </PageScroll>
  );
}

export default function ScanDetail() {
  const id = useRouteId();
  const query = useScanDetail(id);
  const batches = useScanBatches();

  return (
    <Page>
      <HeaderBar
        title={t('detail.title')}
        right={
          query.data && (
            <DeleteButton
              title={t('detail.deleteTitle')}
              message={t('common.noUndo')}
              remove={() => batches.remove({ seqs: [query.data.scan.seq] })}
            />
          )
        }
      />
      <QueryState query={query} missing={t('missing.scan')}>
        {(detail) => <Detail {...detail} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { height: 180, borderRadius: RADIUS.card } });
