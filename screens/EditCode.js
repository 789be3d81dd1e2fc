// Changes a created code, in the form that made it.
import { useState } from 'react';

import CodeFields from '../components/create/CodeFields';
import PreviewBar from '../components/create/PreviewBar';
import { useCodeActions } from '../components/create/useCodeActions';
import { useCodeForm } from '../components/create/useCodeForm';
import { useCreatedCode } from '../components/create/useCreatedCodes';
import Button from '../components/ui/Button';
import EditPage from '../components/ui/EditPage';
import HeaderBar from '../components/ui/HeaderBar';
import PageScroll from '../components/ui/PageScroll';
import { draftOf } from '../creating/draft';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';

function Form({ saved }) {
  const [initial] = useState(() => draftOf(saved));
  const form = useCodeForm(initial);
  const actions = useCodeActions();
  const leave = useDiscardGuard(form.draft !== initial);

  async function save(code) {
    if (await actions.save(code, saved)) leave();
  }

  return (
    <>
      <HeaderBar
        title={t('code.editTitle')}
        left={<Button look="plain" label={t('common.cancel')} onPress={leave} />}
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
  const query = useCreatedCode(id);
  return (
    <EditPage title={t('code.editTitle')} query={query} missing={t('missing.code')}>
      {(saved) => <Form saved={saved} />}
    </EditPage>
  );
}
