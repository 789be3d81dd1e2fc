// What shows in place of the screens while history is being opened, or will not open.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import JobProgress from './JobProgress';
import RescueButton from './RescueButton';
import { useEraseHistory } from './useEraseHistory';
import { PromptProvider, usePrompts } from '../../contexts/PromptContext';
import { retryStart, runtime } from '../../contexts/runtime';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { t } from '../../locales';
import { causeOf, explain } from '../../services/failures';
import { isDamage } from '../../utils/storageErrors';
import Dialog from '../prompts/Dialog';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Page from '../ui/Page';

function Failure({ error, job }) {
  const dialog = useStore(usePrompts().state, ({ dialogs }) => dialogs.at(-1));
  const erase = useEraseHistory();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const damaged = isDamage(error);
  const cause = explain(error);
  useAndroidBack(Boolean(dialog), dialog?.close);

  return (
    <Page>
      <View style={styles.fill} aria-hidden={Boolean(dialog)} inert={Boolean(dialog)}>
        <ScrollView contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}>
          <EmptyState
            icon="alert-circle-outline"
            title={t('startup.failed')}
            hint={job === 'erasing' ? cause : t('startup.untouched', { cause })}
          >
            <RescueButton error={error} />
            <Button
              label={t('common.retry')}
              look={damaged ? 'plain' : 'filled'}
              onPress={retryStart}
            />
            {/* Settings is out of reach, and there may be no room for a rescue or a migration. */}
            {(damaged || causeOf(error) === 'full' || job === 'rescuing') && (
              <Button label={t('storage.erase')} look="plain" tone="danger" onPress={erase} />
            )}
          </EmptyState>
        </ScrollView>
      </View>
      {dialog && <Dialog key={dialog.key} dialog={dialog} />}
    </Page>
  );
}

export default function StartupStatus() {
  const { error, job, progress } = useStore(runtime);
  if (!error) return <JobProgress job={job} progress={progress} />;
  return (
    <PromptProvider>
      <Failure error={error} job={job} />
    </PromptProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1 } });
