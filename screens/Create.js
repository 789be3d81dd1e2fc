// The Create tab: the form for a new QR code, and the codes made so far.
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CodeForm from '../components/create/CodeForm';
import CodeRow from '../components/create/CodeRow';
import PreviewBar from '../components/create/PreviewBar';
import { useCodeActions } from '../components/create/useCodeActions';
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
import { createCodeForm } from '../creating/form';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { t } from '../locales';

const renderRow = ({ item }) => <CodeRow code={item} />;

export default function Create() {
  const [form] = useState(() => createCodeForm(EMPTY_DRAFT));
  const formRef = useRef(null);
  const actions = useCodeActions();
  const { notify } = usePrompts();
  const keyboardShown = useKeyboardShown();
  const { top } = useSafeAreaInsets();
  const [alsoToPhotos, setAlsoToPhotos] = useState(false);
  const [lastSaved, setLastSaved] = useState(null);
  const codes = useCreatedCodes();
  const recordOf = (code) => codes.data?.find((record) => isSameCode(record, code));
  const lastRecord = lastSaved && recordOf(lastSaved);

  async function save(code) {
    const { draft } = form.state.getState();
    if (recordOf(code)) notify(t('create.alreadySaved'));
    else if (!(await actions.save(code))) return;
    // What is left in the form, out of view, would end up in the next code.
    form.clear(draft);
    formRef.current?.scrollToTop();
    setLastSaved(code);
    if (alsoToPhotos) await actions.saveToPhotos(code);
  }

  return (
    <Page style={keyboardShown && { paddingTop: top }}>
      {/* On a small phone, the form needs the title's room while the keyboard is up. */}
      {!keyboardShown && <PageTitle title={t('tabs.create')} />}
      <PreviewBar
        form={form}
        onSave={save}
        onShare={actions.share}
        onOpenLast={lastRecord && (() => router.navigate(`/code/${lastRecord.id}`))}
      />
      <CodeForm
        ref={formRef}
        form={form}
        options={
          <SwitchRow
            label={t('create.alsoPhotos')}
            value={alsoToPhotos}
            onChange={setAlsoToPhotos}
          />
        }
        footer={
          <AppText variant="heading" role="heading" aria-level={2} style={styles.listTitle}>
            {t('create.listTitle')}
          </AppText>
        }
        data={codes.data}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryState query={codes}>
              {() => <EmptyState icon="qr-code-outline" title={t('create.listEmpty')} />}
            </QueryState>
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.xl },
  listTitle: { marginTop: SPACE.sm },
  // As high while loading as when empty.
  placeholder: { minHeight: 180, justifyContent: 'center' },
});
