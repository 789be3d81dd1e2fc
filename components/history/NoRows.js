// History with nothing to list: no scans at all, or none that match.
import { router } from 'expo-router';

import { say } from '../../locales';
import Button from '../Button';
import Placeholder from '../Placeholder';

export default function NoRows({ filtered, onClear }) {
  return filtered ? (
    <Placeholder
      icon="search-outline"
      title={say('history.noMatch')}
      hint={say('history.noMatchHint')}
    >
      <Button label={say('history.clearFilters')} onPress={onClear} />
    </Placeholder>
  ) : (
    <Placeholder
      icon="file-tray-outline"
      title={say('history.empty')}
      hint={say('history.emptyHint')}
    >
      <Button label={say('history.goScan')} look="filled" onPress={() => router.navigate('/')} />
    </Placeholder>
  );
}
