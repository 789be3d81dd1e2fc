// Fills the screen while history is being opened, rescued or deleted.
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import ProgressBar from '../ui/ProgressBar';

const ICONS = { opening: 'time-outline', rescuing: 'medkit-outline', erasing: 'trash-outline' };

export default function JobProgress({ job, progress }) {
  const { done, total } = progress ?? { done: 0, total: 1 };
  const percent = Math.min(100, Math.floor((100 * done) / total));
  return (
    <View role="status" style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().page }]}>
      <EmptyState icon={ICONS[job]} title={t(`storage.jobs.${job}`)} hint={t('storage.jobHint')}>
        <View style={styles.bar}>
          <ProgressBar done={done} total={total} />
        </View>
        <AppText variant="caption" tone="muted" aria-live="off">
          {t('storage.percent', { percent })}
        </AppText>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { width: 240 } });
