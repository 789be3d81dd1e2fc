// A session's totals: each code with its count, most scanned first.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTotals } from '../components/totals/useTotals';
import AppText from '../components/ui/AppText';
import Badge from '../components/ui/Badge';
import Card from '../components/ui/Card';
import HeaderBar from '../components/ui/HeaderBar';
import IconButton from '../components/ui/IconButton';
import Page from '../components/ui/Page';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import { FORMATS } from '../constants/formats';
import { MAX_LENGTH } from '../constants/limits';
import { SPACE } from '../constants/metrics';
import { useRouteId } from '../hooks/useRouteId';
import { useScanBatches } from '../hooks/useScanBatches';
import { t } from '../locales';
import { scanCount, sessionTitle } from '../utils/sessionText';
import { exactTime } from '../utils/times';
import { excerpt } from '../utils/visibleText';

function TotalRow({ total, startedAt }) {
  const times = {
    first: exactTime(total.firstAt, startedAt),
    last: exactTime(total.lastAt, startedAt),
  };
  return (
    <Card accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {excerpt(total.text, MAX_LENGTH.rowText)}
        </AppText>
        <Row wrap>
          <Badge label={FORMATS[total.format].label} />
          <AppText variant="caption" tone="muted">
            {t('session.firstAndLast', times)}
          </AppText>
        </Row>
      </View>
      <AppText variant="heading">{t('common.times', { count: total.count })}</AppText>
    </Card>
  );
}

export default function Totals() {
  const id = useRouteId();
  const query = useTotals(id);
  const { shareTotals } = useScanBatches();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;

  return (
    <Page>
      <HeaderBar
        title={t('session.totals')}
        right={
          query.data && (
            <IconButton
              label={t('session.shareTotals')}
              icon="share-outline"
              onPress={() => shareTotals(query.data.session)}
            />
          )
        }
      />
      <QueryState query={query} missing={t('missing.session')}>
        {({ session, totals }) => (
          <FlashList
            data={totals}
            tabIndex={0}
            renderItem={({ item }) => <TotalRow total={item} startedAt={session.startedAt} />}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={
              <View style={styles.heading}>
                <AppText variant="heading">{sessionTitle(session)}</AppText>
                <AppText tone="muted">
                  {`${t('session.codes', { count: totals.length })} · ${scanCount(session.count)}`}
                </AppText>
              </View>
            }
          />
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    padding: SPACE.md,
  },
  texts: { flex: 1, gap: 6 },
});
