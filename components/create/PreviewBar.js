// The live preview with Save and Share. It stays above the form, in view while typing.
import { Keyboard, StyleSheet, View } from 'react-native';

import PreviewTile from './PreviewTile';
import { SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import Button from '../ui/Button';

export default function PreviewBar({ form, onSave, onShare, onOpenLast }) {
  function submit(action) {
    const code = form.submit();
    if (!code) return;
    Keyboard.dismiss();
    action(code);
  }

  return (
    <View style={[styles.bar, { borderColor: usePalette().border }]}>
      <PreviewTile form={form} onOpenLast={onOpenLast} />
      <View style={styles.buttons}>
        <Button
          label={t('common.save')}
          icon="download-outline"
          look="filled"
          largestScale={TEXT_SCALE.bar}
          onPress={() => submit(onSave)}
        />
        <Button
          label={t('common.share')}
          icon="share-outline"
          largestScale={TEXT_SCALE.bar}
          onPress={() => submit(onShare)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  buttons: { flex: 1, gap: SPACE.sm },
});
