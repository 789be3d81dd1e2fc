// Multi-select in History. It holds the chosen scans' sequence numbers, by session.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { t } from '../../locales';

const NONE = new Map();
const wholeGroups = (matches) =>
  matches.map(([sessionId, seqs]) => [sessionId, { seqs: new Set(seqs), whole: true }]);

export function useSelection(filter) {
  const { store } = useCore();
  const { report } = usePrompts();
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
    ({ sessionId, seq }) =>
      update((next) => {
        const seqs = new Set(next.get(sessionId)?.seqs);
        if (!seqs.delete(seq)) seqs.add(seq);
        next.set(sessionId, { seqs, whole: false });
      }),
    [update],
  );

  const addMatches = (sessionId) =>
    report(t('errors.load'), async () => {
      const found = wholeGroups(await store.browse.matches(filter, sessionId));
      update((next) => found.forEach(([id, group]) => next.set(id, group)));
    });

  function hasSession({ id, count }) {
    const group = groups.get(id);
    return Boolean(group && (group.whole || group.seqs.size === count));
  }

  return {
    active,
    count: [...groups.values()].reduce((sum, { seqs }) => sum + seqs.size, 0),
    seqs: () => [...groups.values()].flatMap(({ seqs }) => [...seqs]),
    hasScan: ({ sessionId, seq }) => groups.get(sessionId)?.seqs.has(seq) ?? false,
    hasSession,
    toggleScan,
    toggleSession: (session) =>
      hasSession(session) ? update((next) => next.delete(session.id)) : addMatches(session.id),
    selectAll: () => addMatches(),
    start: () => setSelection({ filter, groups: NONE }),
    stop,
  };
}
