// Totals of one session, several or a list: a line for each code, which opens its scans.
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LineScans from '../components/totals/LineScans';
import TotalRow from '../components/totals/TotalRow';
import TotalsHeading from '../components/totals/TotalsHeading';
import { scopeOfRoute } from '../components/totals/totalsRoute';
import { useTotalsLines, useTotalsSubject } from '../components/totals/useTotals';
import Button from '../components/ui/Button';
import ChipBar from '../components/ui/ChipBar';
import EmptyState from '../components/ui/EmptyState';
import HeaderBar from '../components/ui/HeaderBar';
import Page from '../components/ui/Page';
import QueryState, { LoadError } from '../components/ui/QueryState';
import SearchField from '../components/ui/SearchField';
import { MAX_LENGTH } from '../constants/limits';
import { SPACE } from '../constants/metrics';
import { usePrompts } from '../contexts/PromptContext';
import { useShareSheet } from '../hooks/useShareSheet';
import { t } from '../locales';
import { excerpt } from '../utils/visibleText';

const FILTERS = ['all', 'missing', 'different', 'notOnList'];

function Lines({ scope, list, sessions }) {
  const { openSheet } = usePrompts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const lines = useTotalsLines(scope, { query, filter });
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;

  const openLine = useCallback(
    (line) => {
      const code = excerpt(line.text, MAX_LENGTH.toastText);
      openSheet({
        title: line.name ?? code,
        message: line.name && code,
        render: () => <LineScans scope={scope} line={line} />,
      });
    },
    [openSheet, scope],
  );

  return (
    <FlashList
      data={lines.data}
      renderItem={({ item }) => <TotalRow line={item} onOpen={openLine} />}
      keyExtractor={(line) => line.text}
      onEndReached={lines.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <TotalsHeading
            list={list}
            sessions={sessions}
            codes={query ? undefined : lines.data?.length}
          />
          <SearchField label={t('totals.search')} query={query} onSearch={setQuery} />
          {list && (
            <ChipBar
              label={t('totals.filter')}
              options={FILTERS}
              value={filter}
              labelOf={(name) => t(`totals.filters.${name}`)}
              onChange={setFilter}
            />
          )}
          {lines.data && lines.error && <LoadError error={lines.error} onRetry={lines.refetch} />}
        </View>
      }
      ListEmptyComponent={
        <QueryState query={lines}>
          {() => (
            <EmptyState icon="search-outline" title={t(`totals.none.${query ? 'all' : filter}`)} />
          )}
        </QueryState>
      }
    />
  );
}

export default function Totals() {
  const { list, sessions } = useLocalSearchParams();
  const scope = useMemo(() => scopeOfRoute({ list, sessions }), [list, sessions]);
  const query = useTotalsSubject(scope);
  const share = useShareSheet();
  const hasLines = Boolean(query.data?.list || query.data?.sessions.length);

  return (
    <Page>
      <HeaderBar
        title={t('session.totals')}
        right={
          hasLines ? (
            <Button look="plain" label={t('common.share')} onPress={() => share(scope)} />
          ) : null
        }
      />
      <QueryState query={query} missing={t('totals.listGone')}>
        {(subject) =>
          hasLines ? (
            <Lines scope={scope} {...subject} />
          ) : (
            <EmptyState
              icon="calculator-outline"
              title={t('totals.empty')}
              hint={t('totals.emptyHint')}
            />
          )
        }
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.md, gap: SPACE.md } });
