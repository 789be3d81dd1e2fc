// A question or message in a card over the screen.
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import TextField from '../ui/TextField';

function Entry({ input, onDone }) {
  const [text, setText] = useState(input.initial);
  const problem = input.problem(text);
  const submit = () => !problem && onDone(text);
  return (
    <>
      <TextField
        label={input.label}
        value={text}
        problem={problem}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} look="filled" onPress={submit} />
    </>
  );
}

export default function Dialog({ dialog }) {
  const { title, message, content, input, choices = [], dismissLabel, swapped, close } = dialog;
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + SPACE.md, marginBottom: bottom + SPACE.md };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { backgroundColor: palette.scrim }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => close()}
        style={[
          styles.card,
          margins,
          { backgroundColor: palette.card, borderColor: palette.border },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <View style={styles.texts}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message && <AppText tone="muted">{message}</AppText>}
            {content}
          </View>
          {input && <Entry input={input} onDone={close} />}
          <View style={[styles.buttons, swapped && styles.swapped]}>
            {choices.map(({ value, ...button }) => (
              <Button key={button.label} {...button} onPress={() => close(value)} />
            ))}
            <Button
              label={dismissLabel ?? t('common.cancel')}
              tone="text"
              onPress={() => close()}
            />
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 360, borderRadius: RADIUS.pill, borderWidth: 1 },
  column: { padding: SPACE.xl, gap: SPACE.sm },
  buttons: { gap: SPACE.sm },
  swapped: { flexDirection: 'column-reverse' },
  texts: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
