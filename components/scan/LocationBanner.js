// Says once that scans get no place, because location access is denied.
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_SCALE } from '../../constants/typography';
import { useCore } from '../../contexts/CoreContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import { Glass } from '../ui/Glass';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

export default function LocationBanner() {
  const { dismissLocationBanner } = useCore().scanner;
  useFocusEffect(useCallback(() => dismissLocationBanner, [dismissLocationBanner]));
  useAnnouncement(t('scan.locationDenied'));

  return (
    <Glass role="status" style={styles.banner}>
      <Icon name="location-outline" tone="aim" />
      <AppText
        variant="label"
        tone="onGlass"
        maxFontSizeMultiplier={TEXT_SCALE.overCamera}
        style={styles.text}
      >
        {t('scan.locationDenied')}
      </AppText>
      <IconButton
        label={t('common.dismiss')}
        icon="close"
        tone="onGlass"
        onPress={dismissLocationBanner}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({ banner: { paddingRight: 0 }, text: { flex: 1 } });
