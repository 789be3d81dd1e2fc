// The scrolling form of Create and Edit Code. Create lists its saved codes below it.
import { useCallback, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import CodeFields from './CodeFields';
import FormField from './FormField';
import StyleCard from './StyleCard';
import TypePicker from './TypePicker';
import { RevealContext } from './useRevealOnRefusal';
import { MAX_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/metrics';
import Card from '../ui/Card';

const scrollTo = (listRef, offset) => listRef.current?.scrollToOffset({ offset });

/** `options` go under the fields, and `footer` under the form. The other props are the list's. */
export default function CodeForm({ ref, form, options, footer, ...list }) {
  const listRef = useRef(null);
  const formRef = useRef(null);

  const reveal = useCallback(
    (view) => view.measureLayout(formRef.current, (_, top) => scrollTo(listRef, top - SPACE.sm)),
    [],
  );

  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollTo(listRef, 0) }), []);

  return (
    <RevealContext value={reveal}>
      <FlatList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // On Android, clipping the header would drop the keyboard's focus.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View ref={formRef} collapsable={false} style={styles.form}>
            <TypePicker form={form} />
            <Card>
              <CodeFields form={form} />
              <FormField form={form} name="label" limit={MAX_LENGTH.name} />
              {options}
            </Card>
            <StyleCard form={form} />
            {footer}
          </View>
        }
        {...list}
      />
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.md },
});
