// The backup's sheet: what the file holds, and where it can go.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** `onChoose` gets 'share' or 'save'. */
export default function BackupChoices({ onChoose }) {
  return (
    <>
      <AppText>{t('backup.holds')}</AppText>
      <Row style={styles.warning}>
        <Icon name="lock-open-outline" tone="muted" />
        <AppText variant="caption" tone="muted" style={styles.text}>
          {t('backup.notEncrypted')}
        </AppText>
      </Row>
      <View style={styles.buttons}>
        <Button
          label={t('common.share')}
          icon="share-outline"
          look="filled"
          onPress={() => onChoose('share')}
        />
        <Button
          label={t('backup.saveToFolder')}
          icon="folder-outline"
          look="grey"
          onPress={() => onChoose('save')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  warning: { alignItems: 'flex-start' },
  text: { flex: 1 },
  buttons: { gap: SPACE.sm },
});
