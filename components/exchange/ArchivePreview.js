// What an archive holds and what importing it would change, with the choices that go with it.
import { useState } from 'react';

import { t } from '../../locales';
import { historySize, scanCount } from '../../utils/sessionText';
import { fullTime } from '../../utils/times';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import DetailRow from '../ui/DetailRow';
import ListGroup from '../ui/ListGroup';
import SwitchRow from '../ui/SwitchRow';

function contentsOf(preview) {
  const others = ['photos', 'lists', 'codes']
    .filter((kind) => preview[kind] > 0)
    .map((kind) => t(`archive.${kind}`, { count: preview[kind] }));
  return [t('archive.scansIn', historySize(preview)), ...others].join('\n');
}

function settingsNote({ hasSettings, takesSettings }) {
  if (!hasSettings) return '';
  return t(takesSettings ? 'archive.takesSettings' : 'archive.keepsSettings');
}

/** `onImport` gets the choices, as the importer's `merge` takes them. */
export default function ArchivePreview({ preview, onImport }) {
  const { madeAt, added, edited, deleted, listOffer } = preview;
  const [underList, setUnderList] = useState(true);
  const [restoreDeleted, setRestoreDeleted] = useState(false);
  const listId = underList && listOffer ? listOffer.listId : null;

  return (
    <>
      <ListGroup>
        <DetailRow label={t('archive.facts.made')}>{fullTime(madeAt)}</DetailRow>
        <DetailRow label={t('archive.facts.holds')}>{contentsOf(preview)}</DetailRow>
        <DetailRow label={t('archive.facts.adds')}>
          {added > 0 ? scanCount(added) : t('archive.noNewScans')}
        </DetailRow>
        {edited > 0 && (
          <DetailRow label={t('archive.facts.edits')}>
            {t('archive.edited', { count: edited })}
          </DetailRow>
        )}
      </ListGroup>
      {listOffer && (
        <SwitchRow
          label={t('archive.underList', { count: listOffer.sessions, name: listOffer.name })}
          hint={t('archive.underListHint')}
          value={underList}
          onChange={setUnderList}
        />
      )}
      {deleted > 0 && (
        <SwitchRow
          label={t('archive.restore', { count: deleted })}
          hint={t('archive.restoreHint', { count: deleted })}
          value={restoreDeleted}
          onChange={setRestoreDeleted}
        />
      )}
      <AppText variant="caption" tone="muted">
        {`${t('archive.deletesNothing')} ${settingsNote(preview)}`.trim()}
      </AppText>
      <Button
        label={t('archive.confirm')}
        look="filled"
        onPress={() => onImport({ listId, restoreDeleted })}
      />
    </>
  );
}
