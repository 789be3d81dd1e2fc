// Draws a stored record, or says that it is loading, missing or unreadable.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '../constants/metrics';
import { usePalette } from '../contexts/PaletteContext';
import { say } from '../locales';
import { explain } from '../services/failures';
import Button from './Button';
import Placeholder from './Placeholder';

export default function Loaded({ query: { data, error, refetch }, missing, children }) {
  const palette = usePalette();
  if (data) return children(data);
  if (error) {
    return (
      <Placeholder icon="alert-circle-outline" title={say('errors.load')} hint={explain(error)}>
        <Button label={say('common.retry')} onPress={() => refetch()} />
      </Placeholder>
    );
  }
  if (data === null) {
    return <Placeholder icon="help-circle-outline" title={missing} hint={say('missing.hint')} />;
  }
  return (
    <ActivityIndicator
      aria-label={say('common.loading')}
      color={palette.muted}
      style={styles.wait}
    />
  );
}

const styles = StyleSheet.create({ wait: { padding: 2 * SPACE.xl } });
