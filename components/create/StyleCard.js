// The two colours and the error-correction level.
import { StyleSheet, View } from 'react-native';

import { MAX_PAYLOAD } from '../../constants/limits';
import { SPACE, TARGET } from '../../constants/metrics';
import { SWATCHES } from '../../constants/palette';
import { usePalette } from '../../contexts/PaletteContext';
import { say } from '../../locales';
import { luminance } from '../../utils/contrast';
import Card from '../Card';
import Choices from '../Choices';
import Problem from '../Problem';
import Tap from '../Tap';
import Words from '../Words';

function Swatches({ part, value, onChange }) {
  const { accent, outline } = usePalette();
  return (
    <View role="radiogroup" aria-label={part} style={styles.group}>
      <Words kind="label" tone="muted">
        {part}
      </Words>
      <View style={styles.swatches}>
        {Object.entries(SWATCHES).map(([name, colour]) => (
          <View key={name} style={styles.cell}>
            <Tap
              role="radio"
              aria-label={say('create.swatch', { part, colour: say(`create.colours.${name}`) })}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              style={[styles.ring, { borderColor: colour === value ? accent : 'transparent' }]}
            >
              <View style={[styles.swatch, { backgroundColor: colour, borderColor: outline }]} />
            </Tap>
          </View>
        ))}
      </View>
    </View>
  );
}

export default function StyleCard({ draft: { fgColor, bgColor, ecLevel }, problem, onChange }) {
  const inverted = !problem && luminance(fgColor) > luminance(bgColor);
  return (
    <Card title={say('create.style')}>
      <Swatches
        part={say('create.foreground')}
        value={fgColor}
        onChange={(colour) => onChange({ fgColor: colour })}
      />
      <Swatches
        part={say('create.background')}
        value={bgColor}
        onChange={(colour) => onChange({ bgColor: colour })}
      />
      <Problem message={problem} />
      {inverted && (
        <Words kind="label" tone="warning">
          {say('create.inverted')}
        </Words>
      )}
      <Choices
        label={say('create.level')}
        options={Object.keys(MAX_PAYLOAD)}
        value={ecLevel}
        onChange={(level) => onChange({ ecLevel: level })}
      />
      <Words kind="caption" tone="muted">
        {say('create.levelHint')}
      </Words>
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
