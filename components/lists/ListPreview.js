// A file as it would become a list. A right guess needs one tap, and each guess can be changed.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FirstRows from './FirstRows';
import { ColumnChoices, FileChoices } from './PreviewChoices';
import RowCauses from './RowCauses';
import { SPACE } from '../../constants/metrics';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import HeaderBar from '../ui/HeaderBar';
import IconButton from '../ui/IconButton';
import Page from '../ui/Page';
import PageScroll from '../ui/PageScroll';
import SwitchRow from '../ui/SwitchRow';

// Such a row stands for a guest or an item, unlike a title, so its cause shows without scrolling.
const LOST_CODES = ['rounded', 'date', 'shifted', 'tooLong'];
// So does a guess that would make quantities wrong by a factor of 1,000.
const GUESSED_QUANTITIES = ['asDecimals', 'asThousands'];

function Summary({ preview: { name, entries, leftOut, kept } }) {
  const leftOutCount = Object.values(leftOut).reduce((sum, rows) => sum + rows.length, 0);
  const warnings = [
    { causes: LOST_CODES, rows: leftOut, tone: 'danger' },
    { causes: GUESSED_QUANTITIES, rows: kept, tone: 'warning' },
  ].flatMap(({ causes, rows, tone }) => {
    const cause = causes.find((each) => rows[each]);
    return cause ? [{ cause, tone, count: rows[cause].length }] : [];
  });
  return (
    <View style={styles.summary}>
      <AppText tone="muted" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="page">{t('lists.preview.codes', { count: entries.length })}</AppText>
      {leftOutCount > 0 && (
        <AppText variant="label" tone="warning">
          {t('lists.preview.leftOutCount', { count: leftOutCount })}
        </AppText>
      )}
      {warnings.map(({ cause, tone, count }) => (
        <AppText key={cause} variant="label" tone={tone}>
          {t('lists.preview.cause', { cause: t(`lists.causes.${cause}.label`), count })}
        </AppText>
      ))}
      {entries.length === 0 && <AppText>{t('lists.preview.noCodes')}</AppText>}
    </View>
  );
}

export default function ListPreview({ preview, onRevise, onUse, onCancel }) {
  const [switched, setSwitched] = useState(null);
  const usedOnce = switched ?? preview.usedOnce;
  useAndroidBack(true, onCancel);

  return (
    <Page>
      <HeaderBar
        title={t('lists.preview.title')}
        left={<IconButton label={t('common.back')} icon="chevron-back" onPress={onCancel} />}
      />
      <PageScroll>
        <Summary preview={preview} />
        <FirstRows entries={preview.entries} />
        <ColumnChoices preview={preview} onRevise={onRevise} />
        <Card>
          <SwitchRow
            label={t('lists.preview.usedOnce')}
            hint={t('lists.preview.usedOnceHint')}
            value={usedOnce}
            onChange={setSwitched}
          />
        </Card>
        <RowCauses title={t('lists.preview.leftOut')} rowsByCause={preview.leftOut} />
        <RowCauses title={t('lists.preview.kept')} rowsByCause={preview.kept} />
        <FileChoices preview={preview} onRevise={onRevise} />
      </PageScroll>
      <BottomBar>
        <Button
          label={t('lists.preview.use')}
          look="filled"
          disabled={preview.entries.length === 0}
          onPress={() => onUse(usedOnce)}
        />
      </BottomBar>
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACE.xs } });
