// The Settings tab.
import Constants from 'expo-constants';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import Card from '../components/Card';
import Choices from '../components/Choices';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import DuplicatesCard from '../components/settings/DuplicatesCard';
import FormatsCard from '../components/settings/FormatsCard';
import HistoryCard from '../components/settings/HistoryCard';
import ScanningCard from '../components/settings/ScanningCard';
import StatusBarFade from '../components/settings/StatusBarFade';
import Words from '../components/Words';
import { SPACE } from '../constants/metrics';
import { useSetting, useSettingsStore } from '../contexts/SettingsContext';
import { say } from '../locales';
import { THEME_CHOICES } from '../utils/settings';

export default function Settings() {
  const { change } = useSettingsStore();
  const { name, version } = Constants.expoConfig;

  return (
    <Page>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="interactive">
        <PageTitle title={say('tabs.settings')} />
        <View style={styles.cards}>
          <Card title={say('settings.appearance')}>
            <Choices
              label={say('settings.theme')}
              options={THEME_CHOICES}
              value={useSetting('theme')}
              labelOf={(theme) => say(`settings.themes.${theme}`)}
              onChange={(theme) => change({ theme })}
            />
          </Card>
          <DuplicatesCard />
          <ScanningCard />
          <FormatsCard />
          <HistoryCard />
          <Card title={say('settings.about')}>
            <Words>{say('settings.privacy')}</Words>
            <Words>{say('settings.backup')}</Words>
            {Platform.OS === 'android' && <Words>{say('settings.androidReader')}</Words>}
            <Words kind="caption" tone="muted">
              {say('settings.version', { name, version })}
            </Words>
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
