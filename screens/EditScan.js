// Corrects a scan's text and quantity, and adds a note. Save is in the header, clear of the keyboard.
import { useState } from 'react';

import { useScan } from '../components/detail/useScan';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import EditPage from '../components/ui/EditPage';
import HeaderBar from '../components/ui/HeaderBar';
import PageScroll from '../components/ui/PageScroll';
import TextField from '../components/ui/TextField';
import { MAX_LENGTH } from '../constants/limits';
import { useCore } from '../contexts/CoreContext';
import { QUANTITY_FIELD } from '../hooks/useAskQuantity';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRouteId } from '../hooks/useRouteId';
import { useSubmit } from '../hooks/useSubmit';
import { t } from '../locales';
import { showControls } from '../utils/text';
import { checkScanEdit, hasProblems } from '../utils/validation';

function Form({ scan }) {
  const { store } = useCore();
  const [initial] = useState({
    text: showControls(scan.text),
    quantity: String(scan.quantity),
    note: scan.note,
  });
  const [typed, setTyped] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const { values, problems } = checkScanEdit(typed, scan);
  const leave = useDiscardGuard(Object.keys(typed).some((name) => typed[name] !== initial[name]));

  const save = useSubmit(async () => {
    setSubmitted(true);
    if (hasProblems(problems)) return;
    await store.scans.edit(scan.id, values, Date.now());
    leave();
  });

  const field = (name) => ({
    value: typed[name],
    problem: submitted && problems[name],
    onChangeText: (text) => setTyped((now) => ({ ...now, [name]: text })),
  });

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
            limit={MAX_LENGTH.scanText}
            {...field('text')}
          />
          <TextField {...QUANTITY_FIELD} {...field('quantity')} />
          <TextField
            label={t('editScan.note')}
            input="prose"
            limit={MAX_LENGTH.note}
            {...field('note')}
            problem={problems.note}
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
