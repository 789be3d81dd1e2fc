// A session's totals: each code with its count, most scanned first.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Badge from '../components/Badge';
import Card from '../components/Card';
import HeaderBar from '../components/HeaderBar';
import IconButton from '../components/IconButton';
import Line from '../components/Line';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import Words from '../components/Words';
import { FORMATS } from '../constants/formats';
import { MAX_LENGTH } from '../constants/limits';
import { SPACE } from '../constants/metrics';
import { useRouteId } from '../hooks/useRouteId';
import { useScanBatches } from '../hooks/useScanBatches';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
import { scanCount, sessionTitle } from '../utils/sessionText';
import { excerpt } from '../utils/text';
import { exactTime } from '../utils/times';

function TotalRow({ total, startedAt }) {
  const times = {
    first: exactTime(total.firstAt, startedAt),
    last: exactTime(total.lastAt, startedAt),
  };
  return (
    <Card accessible style={styles.row}>
      <View style={styles.words}>
        <Words kind="strong" numberOfLines={2}>
          {excerpt(total.text, MAX_LENGTH.rowText)}
        </Words>
        <Line wrap>
          <Badge label={FORMATS[total.format].label} />
          <Words kind="caption" tone="muted">
            {say('session.firstAndLast', times)}
          </Words>
        </Line>
      </View>
      <Words kind="heading">{say('common.times', { count: total.count })}</Words>
    </Card>
  );
}

export default function Totals() {
  const id = useRouteId();
  const query = useStored(['totals', id], async ({ store, history }) => {
    const session = await store.sessions.get(id);
    return session && { session, totals: await history.totals(id) };
  });
  const { shareTotals } = useScanBatches();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;

  return (
    <Page>
      <HeaderBar
        title={say('session.totals')}
        right={
          query.data && (
            <IconButton
              label={say('session.shareTotals')}
              icon="share-outline"
              onPress={() => shareTotals(query.data.session)}
            />
          )
        }
      />
      <Loaded query={query} missing={say('missing.session')}>
        {({ session, totals }) => (
          <FlashList
            data={totals}
            tabIndex={0}
            renderItem={({ item }) => <TotalRow total={item} startedAt={session.startedAt} />}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={
              <View style={styles.heading}>
                <Words kind="heading">{sessionTitle(session)}</Words>
                <Words tone="muted">
                  {`${say('session.codes', { count: totals.length })} · ${scanCount(session.count)}`}
                </Words>
              </View>
            }
          />
        )}
      </Loaded>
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
  words: { flex: 1, gap: 6 },
});
