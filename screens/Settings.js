// The Settings tab.
import { ScrollView, StyleSheet, View } from 'react-native';

import BackupCard from '../components/exchange/BackupCard';
import AboutCard from '../components/settings/AboutCard';
import DuplicatesCard from '../components/settings/DuplicatesCard';
import FormatsCard from '../components/settings/FormatsCard';
import HistoryCard from '../components/settings/HistoryCard';
import ScanningCard from '../components/settings/ScanningCard';
import StatusBarFade from '../components/settings/StatusBarFade';
import ThemeCard from '../components/settings/ThemeCard';
import Page from '../components/ui/Page';
import PageTitle from '../components/ui/PageTitle';
import { SPACE } from '../constants/metrics';
import { t } from '../locales';

export default function Settings() {
  return (
    <Page>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="interactive">
        <PageTitle title={t('tabs.settings')} />
        <View style={styles.cards}>
          <ThemeCard />
          <DuplicatesCard />
          <ScanningCard />
          <FormatsCard />
          <BackupCard />
          <HistoryCard />
          <AboutCard />
        </View>
      </ScrollView>
      <StatusBarFade />
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
});
