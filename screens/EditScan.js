// Corrects a scan's text and adds a note. Save is in the header, where no keyboard covers it.
import { useState } from 'react';

import Button from '../components/Button';
import Card from '../components/Card';
import EditPage from '../components/EditPage';
import Field from '../components/Field';
import HeaderBar from '../components/HeaderBar';
import PageScroll from '../components/PageScroll';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { useLeaving } from '../hooks/useLeaving';
import { useRouteId } from '../hooks/useRouteId';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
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
  const leave = useLeaving(!untouched || note !== scan.note);

  async function save() {
    setSubmitted(true);
    if (hasProblems(problems)) return;
    if (
      await report(say('errors.save'), () => store.scans.edit(scan.id, { text, note }, Date.now()))
    ) {
      leave();
    }
  }

  return (
    <>
      <HeaderBar
        title={say('editScan.title')}
        left={<Button look="plain" label={say('common.cancel')} onPress={leave} />}
        right={<Button look="plain" label={say('common.save')} onPress={save} />}
      />
      <PageScroll>
        <Card>
          <Field
            label={say('editScan.text')}
            input="multiline"
            value={typedText}
            problem={submitted && problems.text}
            onChangeText={setTypedText}
          />
          <Field
            label={say('editScan.note')}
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
  const query = useStored(['scan', id], ({ store }) => store.scans.get(id));
  return (
    <EditPage title={say('editScan.title')} query={query} missing={say('missing.scan')}>
      {(scan) => <Form scan={scan} />}
    </EditPage>
  );
}
