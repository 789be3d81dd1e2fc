// What the app does with data, and its version.
import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ListGroup from '../ui/ListGroup';

function Statement({ icon, text }) {
  return (
    <View style={styles.statement}>
      <Icon name={icon} size={22} tone="muted" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export default function AboutCard() {
  const { name, version } = Constants.expoConfig;
  return (
    <Card title={t('settings.about')}>
      <ListGroup>
        <Statement icon="lock-closed-outline" text={t('settings.privacy')} />
        <Statement icon="cloud-offline-outline" text={t('settings.backup')} />
        {Platform.OS === 'android' && (
          <Statement icon="scan-outline" text={t('settings.androidReader')} />
        )}
      </ListGroup>
      <AppText variant="caption" tone="muted">
        {t('settings.version', { name, version })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.sm },
  text: { flex: 1 },
});
