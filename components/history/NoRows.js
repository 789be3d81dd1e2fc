// History with nothing to list: no scans at all, or none that match.
import { router } from 'expo-router';

import { t } from '../../locales';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

export default function NoRows({ filtered, onClear }) {
  return filtered ? (
    <EmptyState icon="search-outline" title={t('history.noMatch')} hint={t('history.noMatchHint')}>
      <Button label={t('history.clearFilters')} onPress={onClear} />
    </EmptyState>
  ) : (
    <EmptyState icon="file-tray-outline" title={t('history.empty')} hint={t('history.emptyHint')}>
      <Button label={t('history.goScan')} look="filled" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
