// The background of a screen. It keeps clear of the keyboard.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';

export default function Page({ children, style }) {
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: usePalette().page }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
