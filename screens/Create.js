// The Create tab: the form for a new QR code, and the codes made so far.
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CodeFields from '../components/create/CodeFields';
import CodeRow from '../components/create/CodeRow';
import PreviewBar from '../components/create/PreviewBar';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import Placeholder from '../components/Placeholder';
import SwitchRow from '../components/SwitchRow';
import Words from '../components/Words';
import { SPACE } from '../constants/metrics';
import { usePrompts } from '../contexts/PromptContext';
import { useCodeActions } from '../hooks/useCodeActions';
import { useCodeForm } from '../hooks/useCodeForm';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
import { EMPTY_DRAFT, isSameCode } from '../utils/codeDraft';

const renderRow = ({ item }) => <CodeRow code={item} />;

export default function Create() {
  const form = useCodeForm(EMPTY_DRAFT);
  const actions = useCodeActions();
  const { notify } = usePrompts();
  const typing = useKeyboardShown();
  const { top } = useSafeAreaInsets();
  const [alsoToPhotos, setAlsoToPhotos] = useState(false);
  const codes = useStored(['codes'], ({ store }) => store.codes.list());
  const lastInPhotos = useRef(null);

  async function save(code) {
    if (codes.data?.some((saved) => isSameCode(saved, code))) notify(say('create.alreadySaved'));
    else if (!(await actions.save(code))) return;
    if (!alsoToPhotos || lastInPhotos.current === code) return;
    lastInPhotos.current = code;
    if (!(await actions.saveToPhotos(code))) lastInPhotos.current = null;
  }

  return (
    <Page style={typing && { paddingTop: top }}>
      {/* On a small phone, the form needs the title's room while the keyboard is up. */}
      {!typing && <PageTitle title={say('tabs.create')} />}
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
                label={say('create.alsoPhotos')}
                value={alsoToPhotos}
                onChange={setAlsoToPhotos}
              />
            </CodeFields>
            <Words kind="heading" role="heading" aria-level={2} style={styles.listTitle}>
              {say('create.listTitle')}
            </Words>
          </View>
        }
        ListEmptyComponent={
          <Loaded query={codes}>
            {() => <Placeholder icon="qr-code-outline" title={say('create.listEmpty')} />}
          </Loaded>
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
