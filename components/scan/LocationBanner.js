// Says once that scans get no place, because location access is denied.
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_SCALE } from '../../constants/typography';
import { useCore } from '../../contexts/CoreContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { say } from '../../locales';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Words from '../Words';
import { Glass } from './Glass';

export default function LocationBanner() {
  const { dismissLocationBanner } = useCore().scanner;
  useFocusEffect(useCallback(() => dismissLocationBanner, [dismissLocationBanner]));
  useAnnouncement(say('scan.locationDenied'));

  return (
    <Glass role="status" style={styles.banner}>
      <Icon name="location-outline" tone="aim" />
      <Words
        kind="label"
        tone="onGlass"
        maxFontSizeMultiplier={TEXT_SCALE.overCamera}
        style={styles.text}
      >
        {say('scan.locationDenied')}
      </Words>
      <IconButton
        label={say('common.dismiss')}
        icon="close"
        tone="onGlass"
        onPress={dismissLocationBanner}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({ banner: { paddingRight: 0 }, text: { flex: 1 } });
