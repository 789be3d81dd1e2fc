// The search box and the format chips.
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMAT_NAMES, TYPED } from '../../constants/formats';
import { SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import { formatLabel } from '../../utils/formatInfo';
import ChipBar from '../ui/ChipBar';
import SearchField from '../ui/SearchField';

const FORMAT_CHOICES = [null, ...FORMAT_NAMES, TYPED];

export default function Filters({ filter: { query, format }, onChange }) {
  const search = useCallback((typed) => onChange({ query: typed, format }), [onChange, format]);
  return (
    <View style={styles.filters}>
      <SearchField label={t('history.search')} query={query} onSearch={search} />
      <ChipBar
        label={t('history.formats')}
        options={FORMAT_CHOICES}
        value={format}
        labelOf={(choice) => (choice ? formatLabel(choice) : t('history.allFormats'))}
        onChange={(choice) => onChange({ query, format: choice })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACE.md, paddingTop: SPACE.xs } });
