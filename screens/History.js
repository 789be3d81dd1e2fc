// The History tab: every scan, grouped by session, newest first.
import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import Filters from '../components/history/Filters';
import Heading from '../components/history/Heading';
import NoRows from '../components/history/NoRows';
import ScanRow from '../components/history/ScanRow';
import SelectionBar from '../components/history/SelectionBar';
import SessionHeader from '../components/history/SessionHeader';
import { isFiltered, useHistoryList } from '../components/history/useHistoryList';
import { useSelection } from '../components/history/useSelection';
import { useSessionMenu } from '../components/history/useSessionMenu';
import Page from '../components/ui/Page';
import QueryState, { LoadError } from '../components/ui/QueryState';
import { SPACE } from '../constants/metrics';
import { useLists } from '../hooks/useLists';

const NO_FILTER = { query: '', format: null };
// Otherwise new scans would arrive out of sight, above the first row.
const NO_ANCHORING = { disabled: true };

export default function History() {
  const [filter, setFilter] = useState(NO_FILTER);
  const [clearings, setClearings] = useState(0);
  const list = useHistoryList(filter);
  const selection = useSelection(filter);
  const lists = useLists().data ?? [];
  const openMenu = useSessionMenu(lists.length > 0);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function clearFilters() {
    setFilter({ ...NO_FILTER });
    setClearings(clearings + 1);
  }

  function foldAll() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    list.toggleAll();
  }

  const renderItem = ({ item }) =>
    item.kind === 'session' ? (
      <SessionHeader
        session={item}
        filter={list.shownFilter}
        listName={lists.find(({ id }) => id === item.listId)?.name}
        checked={selection.active ? selection.hasSession(item) : undefined}
        onFold={list.toggleSession}
        onMenu={openMenu}
        onToggle={selection.toggleSession}
      />
    ) : (
      <ScanRow
        scan={item}
        checked={selection.active ? selection.hasScan(item) : undefined}
        onToggle={selection.toggleScan}
      />
    );

  return (
    <Page>
      <Heading
        hasRows={list.items?.length > 0}
        hasLists={lists.length > 0}
        allFolded={list.allFolded}
        onFoldAll={foldAll}
        selection={selection}
      />
      {list.items?.length > 0 && list.error && (
        <LoadError error={list.error} onRetry={list.refetch} />
      )}
      <FlashList
        ref={listRef}
        testID="history-list"
        data={list.items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind ?? 'scan'}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Filters key={clearings} filter={filter} onChange={setFilter} />}
        ListEmptyComponent={
          <QueryState query={{ data: list.shownFilter, error: list.error, refetch: list.refetch }}>
            {(shown) => <NoRows filtered={isFiltered(shown)} onClear={clearFilters} />}
          </QueryState>
        }
      />
      {selection.active && <SelectionBar selection={selection} />}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACE.xl } });
