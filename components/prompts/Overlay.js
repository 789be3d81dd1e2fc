// The dimmed layer behind a dialog or a sheet, and what makes either one modal to screen readers.
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';

/** `onEscape` is the screen reader's way out, and `onOutside` a tap beside the panel. */
export default function Overlay({ label, hidden, onEscape, onOutside, place, style, children }) {
  const { scrim, card, border } = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // aria-modal works only in a browser. Android goes by aria-hidden on what is behind.
      accessibilityViewIsModal={!hidden}
      aria-hidden={hidden}
      inert={hidden}
      style={[styles.scrim, { backgroundColor: scrim, justifyContent: place }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onOutside} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onEscape}
        style={[styles.panel, { backgroundColor: card, borderColor: border }, style]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, alignItems: 'center' },
  panel: { flexShrink: 1, borderWidth: 1 },
});
