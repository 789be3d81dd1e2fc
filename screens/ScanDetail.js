// One scan in full.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import ScanActions from '../components/detail/ScanActions';
import ScanFacts from '../components/detail/ScanFacts';
import TextActions from '../components/detail/TextActions';
import { useScanDetail } from '../components/detail/useScan';
import AppText from '../components/ui/AppText';
import Badge from '../components/ui/Badge';
import Card from '../components/ui/Card';
import DeleteButton from '../components/ui/DeleteButton';
import HeaderBar from '../components/ui/HeaderBar';
import LongText from '../components/ui/LongText';
import Page from '../components/ui/Page';
import PageScroll from '../components/ui/PageScroll';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import StoredImage from '../components/ui/StoredImage';
import Touchable from '../components/ui/Touchable';
import { RADIUS } from '../constants/metrics';
import { useDeleteScans } from '../hooks/useDeleteScans';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';
import { isBinaryText } from '../utils/binary';
import { formatLabel } from '../utils/formatInfo';
import { scansInWords } from '../utils/sessionText';

function Detail({ scan, session, others, earlierDeleted }) {
  const notices = [
    isBinaryText(scan.text) && 'detail.binary',
    earlierDeleted && 'detail.earlierDeleted',
  ].filter(Boolean);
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
          <Badge label={formatLabel(scan.format)} />
          {scan.isDuplicate ? <Badge label={t('scan.duplicate')} tone="warning" /> : null}
          {session?.listId && !scan.entry && <Badge label={t('scan.notOnList')} tone="danger" />}
          {scan.edited ? <Badge label={t('detail.edited')} tone="muted" /> : null}
        </Row>
        {scan.entry?.name && <AppText variant="heading">{scan.entry.name}</AppText>}
        <LongText text={scan.text} />
        {notices.map((key) => (
          <AppText key={key} variant="label" tone="warning">
            {t(key)}
          </AppText>
        ))}
        <TextActions text={scan.text} />
      </Card>
      <ScanFacts scan={scan} session={session} others={others} />
    </PageScroll>
  );
}

export default function ScanDetail() {
  const id = useRouteId();
  const query = useScanDetail(id);
  const deleteScans = useDeleteScans();

  return (
    <Page>
      <HeaderBar
        title={t('detail.title')}
        right={
          query.data && (
            <DeleteButton
              title={t('detail.deleteTitle')}
              message={t('session.deleteMessage', {
                scans: scansInWords(1, query.data.scan.quantity),
              })}
              remove={() => deleteScans({ seqs: [query.data.scan.seq] })}
            />
          )
        }
      />
      <QueryState query={query} missing={t('missing.scan')}>
        {(detail) => <Detail {...detail} />}
      </QueryState>
      {query.data && <ScanActions scan={query.data.scan} />}
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { height: 160, borderRadius: RADIUS.card } });
