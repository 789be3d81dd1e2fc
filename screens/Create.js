// The Create tab: the form for a new QR code, and the codes made so far.
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CodeFields from '../components/create/CodeFields';
import CodeRow from '../components/create/CodeRow';
import PreviewBar from '../components/create/PreviewBar';
import { useCodeActions } from '../components/create/useCodeActions';
import { useCodeForm } from '../components/create/useCodeForm';
import { useCreatedCodes } from '../components/create/useCreatedCodes';
import AppText from '../components/ui/AppText';
import EmptyState from '../components/ui/EmptyState';
import Page from '../components/ui/Page';
import PageTitle from '../components/ui/PageTitle';
import QueryState from '../components/ui/QueryState';
import SwitchRow from '../components/ui/SwitchRow';
import { SPACE } from '../constants/metrics';
import { usePrompts } from '../contexts/PromptContext';
import { EMPTY_DRAFT, isSameCode } from '../creating/draft';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { t } from '../locales';

const renderRow = ({ item }) => <CodeRow code={item} />;

export default function Create() {
  const form = useCodeForm(EMPTY_DRAFT);
  const actions = useCodeActions();
  const { notify } = usePrompts();
  const typing = useKeyboardShown();
  const { top } = useSafeAreaInsets();
  const [alsoToPhotos, setAlsoToPhotos] = useState(false);
  const codes = useCreatedCodes();
  const lastInPhotos = useRef(null);

  async function save(code) {
    if (codes.data?.some((saved) => isSameCode(saved, code))) notify(t('create.alreadySaved'));
    else if (!(await actions.save(code))) return;
    if (!alsoToPhotos || lastInPhotos.current === code) return;
    lastInPhotos.current = code;
    if (!(await actions.saveToPhotos(code))) lastInPhotos.current = null;
  }

  return (
    <Page style={typing && { paddingTop: top }}>
      {/* On a small phone, the form needs the title's room while the keyboard is up. */}
      {!typing && <PageTitle title={t('tabs.create')} />}
      <PreviewBar form={form} onSave={save} onShare={actions.share} />
      <FlatList
        data={codes.data}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // On Android, clipping the header would drop the keyboard's focus.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.form}>
            <CodeFields form={form}>
              <SwitchRow
                label={t('create.alsoPhotos')}
                value={alsoToPhotos}
                onChange={setAlsoToPhotos}
              />
            </CodeFields>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.listTitle}>
              {t('create.listTitle')}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <QueryState query={codes}>
            {() => <EmptyState icon="qr-code-outline" title={t('create.listEmpty')} />}
          </QueryState>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.xl },
  form: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.md },
  listTitle: { marginTop: SPACE.sm },
});
