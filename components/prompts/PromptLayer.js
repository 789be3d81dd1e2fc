// Lays dialogs, notices and progress over the screens. It is not a native modal, because iOS
// cannot present the share sheet while one is closing.
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import Dialog from './Dialog';
import { Snackbar, TaskProgress } from './Snackbars';
import { SPACE, TAB_BAR_HEIGHT } from '../../constants/metrics';
import { usePrompts } from '../../contexts/PromptContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';

export default function PromptLayer({ children }) {
  const { state, dropQuestions } = usePrompts();
  const { dialogs, notice, tasks, progress } = useStore(state);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACE.md;
  const dialog = dialogs.at(-1);
  const covered = Boolean(dialog) || tasks.some((task) => task.blocking);

  const pathname = usePathname();
  useEffect(() => dropQuestions, [pathname, dropQuestions]);

  useAndroidBack(covered, dialog?.close);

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
      <View style={[styles.snackbars, { bottom }]}>
        {notice && <Snackbar notice={notice} />}
        {tasks[0]?.label && <TaskProgress task={tasks[0]} progress={progress} />}
      </View>
      {dialog && <Dialog key={dialog.key} dialog={dialog} />}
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
