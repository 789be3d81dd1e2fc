// The Settings tab.
import Constants from 'expo-constants';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import DuplicatesCard from '../components/settings/DuplicatesCard';
import FormatsCard from '../components/settings/FormatsCard';
import HistoryCard from '../components/settings/HistoryCard';
import ScanningCard from '../components/settings/ScanningCard';
import StatusBarFade from '../components/settings/StatusBarFade';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import Page from '../components/ui/Page';
import PageTitle from '../components/ui/PageTitle';
import RadioGroup from '../components/ui/RadioGroup';
import { SPACE } from '../constants/metrics';
import { useSetting, useSettingsStore } from '../contexts/SettingsContext';
import { t } from '../locales';
import { THEME_CHOICES } from '../utils/settings';

export default function Settings() {
  const { change } = useSettingsStore();
  const { name, version } = Constants.expoConfig;

  return (
    <Page>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="interactive">
        <PageTitle title={t('tabs.settings')} />
        <View style={styles.cards}>
          <Card title={t('settings.appearance')}>
            <RadioGroup
              label={t('settings.theme')}
              options={THEME_CHOICES}
              value={useSetting('theme')}
              labelOf={(theme) => t(`settings.themes.${theme}`)}
              onChange={(theme) => change({ theme })}
            />
          </Card>
          <DuplicatesCard />
          <ScanningCard />
          <FormatsCard />
          <HistoryCard />
          <Card title={t('settings.about')}>
            <AppText>{t('settings.privacy')}</AppText>
            <AppText>{t('settings.backup')}</AppText>
            {Platform.OS === 'android' && <AppText>{t('settings.androidReader')}</AppText>}
            <AppText variant="caption" tone="muted">
              {t('settings.version', { name, version })}
            </AppText>
          </Card>
        </View>
      </ScrollView>
      <StatusBarFade />
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
});
