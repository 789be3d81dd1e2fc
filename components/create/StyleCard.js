// The two colours and the error-correction level.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRevealOnRefusal } from './useRevealOnRefusal';
import { MAX_PAYLOAD } from '../../constants/limits';
import { SPACE, TARGET } from '../../constants/metrics';
import { SWATCHES } from '../../constants/palette';
import { usePalette } from '../../contexts/PaletteContext';
import { luminance } from '../../creating/contrast';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ErrorText from '../ui/ErrorText';
import RadioGroup from '../ui/RadioGroup';
import Touchable from '../ui/Touchable';

function Swatches({ part, value, onChange }) {
  const { accent, outline } = usePalette();
  return (
    <View role="radiogroup" aria-label={part} style={styles.group}>
      <AppText variant="label" tone="muted">
        {part}
      </AppText>
      <View style={styles.swatches}>
        {Object.entries(SWATCHES).map(([name, colour]) => (
          <View key={name} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={t('create.swatch', { part, colour: t(`create.colours.${name}`) })}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              style={[styles.ring, { borderColor: colour === value ? accent : 'transparent' }]}
            >
              <View style={[styles.swatch, { backgroundColor: colour, borderColor: outline }]} />
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}

export default function StyleCard({ form }) {
  const [fgColor, bgColor, ecLevel, problem] = useStore(
    form.state,
    useShallow(({ draft, problems }) => [
      draft.fgColor,
      draft.bgColor,
      draft.ecLevel,
      problems.colours,
    ]),
  );
  const { ref } = useRevealOnRefusal(form, 'colours');
  const inverted = !problem && luminance(fgColor) > luminance(bgColor);

  return (
    <Card title={t('create.style')}>
      <Swatches
        part={t('create.foreground')}
        value={fgColor}
        onChange={(colour) => form.change({ fgColor: colour })}
      />
      <View ref={ref} collapsable={false} style={styles.group}>
        <Swatches
          part={t('create.background')}
          value={bgColor}
          onChange={(colour) => form.change({ bgColor: colour })}
        />
        <ErrorText message={problem} />
        {inverted && (
          <AppText variant="caption" tone="warning">
            {t('create.inverted')}
          </AppText>
        )}
      </View>
      <RadioGroup
        label={t('create.level')}
        options={Object.keys(MAX_PAYLOAD)}
        value={ecLevel}
        onChange={(level) => form.change({ ecLevel: level })}
      />
      <AppText variant="caption" tone="muted">
        {t('create.levelHint', { limit: MAX_PAYLOAD[ecLevel] })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  cell: { width: '20%', alignItems: 'center' },
  ring: { width: TARGET, height: TARGET, padding: 2, borderWidth: 3, borderRadius: TARGET / 2 },
  swatch: { flex: 1, borderWidth: 1, borderRadius: TARGET / 2 },
});
