// A bottom sheet: a title with Close, over a menu, a text field or any content.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Menu from './Menu';
import Overlay from './Overlay';
import TextPrompt from './TextPrompt';
import { SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import ErrorBoundary from '../ui/ErrorBoundary';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

export default function Sheet({ dialog, hidden }) {
  const { title, message, items, input, render, typing = Boolean(input), close } = dialog;
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => close();

  return (
    <Overlay
      label={title}
      hidden={hidden}
      onEscape={dismiss}
      // A stray tap beside the sheet must not drop typed text.
      onOutside={typing ? undefined : dismiss}
      place="flex-end"
      style={[styles.sheet, { marginTop: top + SPACE.xl }]}
    >
      <Row style={styles.header}>
        <View style={styles.titles}>
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={TEXT_SCALE.bar}
          >
            {title}
          </AppText>
          {message && (
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={TEXT_SCALE.bar}>
              {message}
            </AppText>
          )}
        </View>
        <IconButton label={t('common.close')} icon="close" tone="muted" onPress={dismiss} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACE.lg }]}
      >
        <ErrorBoundary>
          {items && <Menu items={items} onChoose={close} />}
          {input && <TextPrompt {...input} onDone={close} />}
          {render?.(close)}
        </ErrorBoundary>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', borderTopLeftRadius: 24, borderTopRightRadius: 24, borderBottomWidth: 0 },
  header: { padding: SPACE.sm, paddingTop: SPACE.md, paddingLeft: SPACE.xl },
  titles: { flex: 1 },
  column: { paddingHorizontal: SPACE.xl, gap: SPACE.lg },
});
