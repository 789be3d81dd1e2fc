// Changes a created code, in the form that made it.
import { useState } from 'react';

import Button from '../components/Button';
import CodeFields from '../components/create/CodeFields';
import PreviewBar from '../components/create/PreviewBar';
import EditPage from '../components/EditPage';
import HeaderBar from '../components/HeaderBar';
import PageScroll from '../components/PageScroll';
import { useCodeActions } from '../hooks/useCodeActions';
import { useCodeForm } from '../hooks/useCodeForm';
import { useLeaving } from '../hooks/useLeaving';
import { useRouteId } from '../hooks/useRouteId';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
import { draftOf } from '../utils/codeDraft';

function Form({ saved }) {
  const [initial] = useState(() => draftOf(saved));
  const form = useCodeForm(initial);
  const actions = useCodeActions();
  const leave = useLeaving(form.draft !== initial);

  async function save(code) {
    if (await actions.save(code, saved)) leave();
  }

  return (
    <>
      <HeaderBar
        title={say('code.editTitle')}
        left={<Button look="plain" label={say('common.cancel')} onPress={leave} />}
      />
      <PreviewBar form={form} onSave={save} onShare={actions.share} />
      <PageScroll>
        <CodeFields form={form} />
      </PageScroll>
    </>
  );
}

export default function EditCode() {
  const id = useRouteId();
  const query = useStored(['code', id], ({ store }) => store.codes.get(id));
  return (
    <EditPage title={say('code.editTitle')} query={query} missing={say('missing.code')}>
      {(saved) => <Form saved={saved} />}
    </EditPage>
  );
}
