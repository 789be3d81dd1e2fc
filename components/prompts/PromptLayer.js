// Lays dialogs, sheets, notices and progress over the screens. It is not a native modal, because
// iOS cannot present the share sheet while one is closing.
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import Dialog from './Dialog';
import Sheet from './Sheet';
import { Snackbar, TaskProgress } from './Snackbars';
import { SPACE, TAB_BAR_HEIGHT, TARGET } from '../../constants/metrics';
import { useCore } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';

const isCovered = ({ dialogs, tasks }) => dialogs.length > 0 || tasks.some((task) => task.blocking);

export default function PromptLayer({ children }) {
  const { scanner } = useCore();
  const { state, dropQuestions } = usePrompts();
  const dialogs = useStore(state, (now) => now.dialogs);
  const notice = useStore(state, (now) => now.notice);
  const task = useStore(state, (now) => now.tasks[0]);
  const covered = useStore(state, isCovered);
  const insets = useSafeAreaInsets();

  const pathname = usePathname();
  useEffect(() => dropQuestions, [pathname, dropQuestions]);

  // Straight from the store, so that no code is read between opening a sheet and drawing it.
  useEffect(() => {
    const update = (now) => scanner.setPaused('covered', isCovered(now));
    update(state.getState());
    return state.subscribe(update);
  }, [scanner, state]);

  useAndroidBack(covered, dialogs.at(-1)?.close);

  // The toast on Scan, and any sheet, has the bottom of the screen.
  const snackbarPlace =
    pathname === '/' || dialogs.length > 0
      ? { top: insets.top + TARGET + SPACE.xl }
      : { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACE.md };

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={covered}
        inert={covered}
        style={[styles.screens, covered && styles.covered]}
      >
        {children}
      </View>
      {dialogs.map((dialog) => {
        const Panel = dialog.sheet ? Sheet : Dialog;
        return <Panel key={dialog.key} dialog={dialog} hidden={dialog !== dialogs.at(-1)} />;
      })}
      <View style={[styles.snackbars, snackbarPlace]}>
        {notice && <Snackbar notice={notice} />}
        {task?.label && <TaskProgress task={task} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  covered: { pointerEvents: 'none' },
  snackbars: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
