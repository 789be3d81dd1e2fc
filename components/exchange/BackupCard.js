// Back up everything, and Import an archive.
import { useArchiveImport } from './useArchiveImport';
import { useBackup } from './useBackup';
import { useSetting } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { fullTime } from '../../utils/times';
import Card from '../ui/Card';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function BackupCard() {
  const lastBackupAt = useSetting('lastBackupAt');
  const backUp = useBackup();
  const importArchive = useArchiveImport();

  return (
    <Card title={t('backup.heading')}>
      <ListGroup>
        <ListRow
          label={t('backup.action')}
          hint={
            lastBackupAt ? t('backup.last', { time: fullTime(lastBackupAt) }) : t('backup.never')
          }
          icon="archive-outline"
          onPress={backUp}
        />
        <ListRow
          label={t('archive.action')}
          hint={t('archive.hint')}
          icon="download-outline"
          onPress={importArchive}
        />
      </ListGroup>
    </Card>
  );
}
