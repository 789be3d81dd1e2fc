// Corrects a scan's text and adds a note. Save is in the header, where no keyboard covers it.
import { useState } from 'react';

import { useScan } from '../components/detail/useScan';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import EditPage from '../components/ui/EditPage';
import HeaderBar from '../components/ui/HeaderBar';
import PageScroll from '../components/ui/PageScroll';
import TextField from '../components/ui/TextField';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';
import { isBlank, restoreControls, showControls, storable } from '../utils/text';
import { hasProblems, scanEditProblems } from '../utils/validation';

function Form({ scan }) {
  const { store } = useCore();
  const { report } = usePrompts();
  const [typedText, setTypedText] = useState(showControls(scan.text));
  const [typedNote, setTypedNote] = useState(scan.note);
  const [submitted, setSubmitted] = useState(false);

  const untouched = typedText === showControls(scan.text);
  const text = untouched
    ? scan.text
    : storable(restoreControls(typedText, scan.text + scan.rawText));
  const note = isBlank(typedNote) ? '' : storable(typedNote);
  const problems = scanEditProblems({ text, note }, scan.text);
  const leave = useDiscardGuard(!untouched || note !== scan.note);

  async function save() {
    setSubmitted(true);
    if (hasProblems(problems)) return;
    if (
      await report(t('errors.save'), () => store.scans.edit(scan.id, { text, note }, Date.now()))
    ) {
      leave();
    }
  }

  return (
    <>
      <HeaderBar
        title={t('editScan.title')}
        left={<Button look="plain" label={t('common.cancel')} onPress={leave} />}
        right={<Button look="plain" label={t('common.save')} onPress={save} />}
      />
      <PageScroll>
        <Card>
          <TextField
            label={t('editScan.text')}
            input="multiline"
            value={typedText}
            problem={submitted && problems.text}
            onChangeText={setTypedText}
          />
          <TextField
            label={t('editScan.note')}
            input="prose"
            value={typedNote}
            problem={problems.note}
            onChangeText={setTypedNote}
          />
        </Card>
      </PageScroll>
    </>
  );
}

export default function EditScan() {
  const id = useRouteId();
  const query = useScan(id);
  return (
    <EditPage title={t('editScan.title')} query={query} missing={t('missing.scan')}>
      {(scan) => <Form scan={scan} />}
    </EditPage>
  );
}
