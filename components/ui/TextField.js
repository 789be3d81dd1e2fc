// A labelled text input with its error. `input` picks the keyboard.
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from './AppText';
import ErrorText from './ErrorText';
import Row from './Row';
import { usePasteLimit } from './usePasteLimit';
import { MAX_LENGTH } from '../../constants/limits';
import { RADIUS, SPACE, TARGET } from '../../constants/metrics';
import { TEXT_SCALE, TYPE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';

// Turning spell checking off also stops iOS from curling quotes and joining dashes.
export const AS_TYPED = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
};

const INPUTS = {
  plain: {},
  exact: AS_TYPED,
  name: { autoCapitalize: 'words', autoCorrect: false },
  url: { ...AS_TYPED, inputMode: 'url' },
  email: { ...AS_TYPED, inputMode: 'email' },
  phone: { ...AS_TYPED, inputMode: 'tel' },
  number: { ...AS_TYPED, inputMode: 'numeric' },
  prose: { multiline: true },
  multiline: { ...AS_TYPED, multiline: true },
};

/**
 * Each new `focusRequest` focuses the input, which also scrolls it into view. `limit` is the length
 * that a refused paste is told, under `limitTitle`. `end` stands beside the input.
 */
export default function TextField({
  label,
  input = 'plain',
  problem,
  hint,
  limit = MAX_LENGTH.name,
  limitTitle,
  focusRequest,
  end,
  onChangeText,
  ...props
}) {
  const palette = usePalette();
  const paste = usePasteLimit(limit, onChangeText);
  const invalid = Boolean(problem || paste.refusal);
  const inputRef = useRef(null);
  useEffect(() => {
    if (focusRequest) inputRef.current.focus();
  }, [focusRequest]);

  return (
    <View style={styles.field}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <Row>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={problem || hint}
          {...paste.props}
          maxFontSizeMultiplier={TEXT_SCALE.page}
          style={[
            styles.input,
            INPUTS[input].multiline && styles.multiline,
            {
              color: palette.text,
              backgroundColor: palette.card,
              borderColor: invalid ? palette.danger : palette.outline,
            },
          ]}
          {...INPUTS[input]}
          {...props}
        />
        {end}
      </Row>
      <ErrorText message={paste.refusal ? limitTitle : problem} />
      <ErrorText message={paste.refusal} />
      {hint && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.row,
  },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
});
