// The live preview with Save and Share. It stays above the form, in view while typing.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/metrics';
import { TEXT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import QrPicture from '../ui/QrPicture';

const SIDE = 124;

export default function PreviewBar({ form, onSave, onShare }) {
  const { field, border } = usePalette();
  const { drawing, blocked, submit } = form;
  return (
    <View style={[styles.bar, { borderColor: border }]}>
      <View style={[styles.preview, { backgroundColor: field, borderColor: border }]}>
        {drawing ? (
          <QrPicture drawing={drawing} size={SIDE} />
        ) : (
          <>
            <Icon
              name={blocked ? 'alert-circle-outline' : 'qr-code-outline'}
              size={36}
              tone={blocked ? 'danger' : 'muted'}
            />
            <AppText
              variant="caption"
              tone={blocked ? 'danger' : 'muted'}
              centred
              maxFontSizeMultiplier={TEXT_SCALE.bar}
              style={styles.hint}
            >
              {t(blocked ? 'create.previewBlocked' : 'create.previewEmpty')}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('common.save')}
          icon="download-outline"
          look="filled"
          onPress={() => submit(onSave)}
        />
        <Button label={t('common.share')} icon="share-outline" onPress={() => submit(onShare)} />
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
  preview: {
    width: SIDE + 2,
    height: SIDE + 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  hint: { paddingHorizontal: SPACE.sm },
  buttons: { flex: 1, gap: SPACE.sm },
});
