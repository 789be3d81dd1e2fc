// Changes a created code, in the form that made it.
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import CodeForm from '../components/create/CodeForm';
import PreviewBar from '../components/create/PreviewBar';
import { useCodeActions } from '../components/create/useCodeActions';
import { useCreatedCode } from '../components/create/useCreatedCodes';
import Button from '../components/ui/Button';
import EditPage from '../components/ui/EditPage';
import HeaderBar from '../components/ui/HeaderBar';
import { SPACE } from '../constants/metrics';
import { draftOf } from '../creating/draft';
import { createCodeForm } from '../creating/form';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';

function Form({ saved }) {
  const [form] = useState(() => createCodeForm(draftOf(saved)));
  const actions = useCodeActions();
  const leave = useDiscardGuard(useStore(form.state, ({ changed }) => changed));
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;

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
      <CodeForm form={form} contentContainerStyle={{ paddingBottom }} />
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
