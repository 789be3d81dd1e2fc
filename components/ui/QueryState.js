// Draws a stored record, or says that it is loading, missing or unreadable.
import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from './Button';
import EmptyState from './EmptyState';
import { SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import { explain } from '../../services/failures';
import RescueButton from '../storage/RescueButton';

export function LoadError({ error, onRetry }) {
  return (
    <EmptyState icon="alert-circle-outline" title={t('errors.load')} hint={explain(error)}>
      <RescueButton error={error} />
      <Button label={t('common.retry')} look="plain" onPress={() => onRetry()} />
    </EmptyState>
  );
}

export default function QueryState({ query: { data, error, refetch }, missing, children }) {
  const palette = usePalette();
  if (data) return children(data);
  if (error) return <LoadError error={error} onRetry={refetch} />;
  if (data === null) {
    return <EmptyState icon="help-circle-outline" title={missing} hint={t('missing.hint')} />;
  }
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={palette.muted} style={styles.wait} />
  );
}

const styles = StyleSheet.create({ wait: { flexGrow: 1, padding: 2 * SPACE.xl } });
