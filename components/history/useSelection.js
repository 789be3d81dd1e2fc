// Multi-select in History. It holds the chosen scans' quantities by seq, for each session.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { isFiltered } from './useHistoryList';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { t } from '../../locales';

const NONE = new Map();

export function useSelection(filter) {
  const { store } = useCore();
  const { runTask } = usePrompts();
  const [selection, setSelection] = useState(null);
  const active = selection !== null;
  // A new search empties it, so that nothing out of sight can be deleted.
  const groups = selection?.filter === filter ? selection.groups : NONE;

  const update = useCallback(
    (change) =>
      setSelection((now) => {
        const next = new Map(now?.filter === filter ? now.groups : NONE);
        change(next);
        return { filter, groups: next };
      }),
    [filter],
  );
  const stop = useCallback(() => setSelection(null), []);

  useFocusEffect(useCallback(() => stop, [stop]));
  useAndroidBack(active, stop);

  const toggleScan = useCallback(
    ({ sessionId, seq, quantity, count }) =>
      update((next) => {
        const { quantities: before, items = 0 } = next.get(sessionId) ?? {};
        const quantities = new Map(before);
        if (!quantities.delete(seq)) quantities.set(seq, quantity);
        const change = quantities.has(seq) ? quantity : -quantity;
        if (quantities.size === 0) next.delete(sessionId);
        else
          next.set(sessionId, {
            quantities,
            items: items + change,
            whole: quantities.size === count,
          });
      }),
    [update],
  );

  const addMatches = (session) =>
    runTask(
      {
        key: 'select',
        label: t('history.selecting'),
        failure: t('errors.load'),
        cancellable: true,
      },
      async (_, signal) => {
        const found = await store.browse.matches(filter, { session, signal });
        update((next) => found.forEach((group, id) => next.set(id, { ...group, whole: true })));
      },
    );

  const hasSession = ({ id }) => groups.get(id)?.whole ?? false;

  const chosen = [...groups.values()];
  return {
    active,
    count: chosen.reduce((sum, { quantities }) => sum + quantities.size, 0),
    items: chosen.reduce((sum, { items }) => sum + items, 0),
    seqs: () => [].concat(...chosen.map(({ quantities }) => [...quantities.keys()])),
    /** The chosen sessions, if nothing but whole sessions is chosen. */
    sessionIds: !isFiltered(filter) && chosen.every(({ whole }) => whole) ? [...groups.keys()] : [],
    hasScan: ({ sessionId, seq }) => groups.get(sessionId)?.quantities.has(seq) ?? false,
    hasSession,
    toggleScan,
    toggleSession: (session) =>
      hasSession(session) ? update((next) => next.delete(session.id)) : addMatches(session),
    selectAll: () => addMatches(),
    start: () => setSelection({ filter, groups: NONE }),
    stop,
  };
}
