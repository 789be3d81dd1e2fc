// The Scan options sheet: a list, the aim and the duplicate window.
import { router } from 'expo-router';

import WindowChoices from './WindowChoices';
import { useScannerState } from '../../contexts/CoreContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { AIM_CHOICES } from '../../utils/settings';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function ScanOptions() {
  const { change } = useSettingsStore();
  const chosen = useSetting('aim');
  const listName = useScannerState((state) => state.list?.name);
  return (
    <>
      <ListRow
        label={t('options.list')}
        hint={listName ?? t('options.listHint')}
        icon="list-outline"
        chevron
        onPress={() => router.navigate('/lists')}
      />
      <ListGroup role="radiogroup" title={t('options.aim')}>
        {AIM_CHOICES.map((aim) => (
          <ListRow
            key={aim}
            label={t(`options.aims.${aim}`)}
            hint={t(`options.aimHints.${aim}`)}
            checked={aim === chosen}
            onPress={() => change({ aim })}
          />
        ))}
      </ListGroup>
      <WindowChoices />
    </>
  );
}
