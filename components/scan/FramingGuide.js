// What to aim with, centred on the camera's view. A warning flashes it and the screen's edge.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import AimHint from './AimHint';
import { DISPLAY } from '../../constants/durations';
import { SPACE } from '../../constants/metrics';
import { useScannerState } from '../../contexts/CoreContext';
import { usePalette } from '../../contexts/PaletteContext';
import { useSetting } from '../../contexts/SettingsContext';
import { useChangedWithin } from '../../hooks/useChangedWithin';
import { guideRect } from '../../scanning/aim';

const FLASH_COLOURS = { duplicate: 'amber', notOnList: 'red' };
// Room for the stroke around the guide's own rectangle.
const BLEED = 6;
const ARM = 40;
const CROSS = 22;
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const brackets = ({ width, height }) =>
  `M0 ${ARM}V0H${ARM} M${width - ARM} 0H${width}V${ARM} ` +
  `M${width} ${height - ARM}V${height}H${width - ARM} M${ARM} ${height}H0V${height - ARM}`;

const crosshair = ({ width, height }) =>
  `M${width / 2 - CROSS} ${height / 2}h${2 * CROSS} M${width / 2} ${height / 2 - CROSS}v${2 * CROSS}`;

function Marks({ rect, flash }) {
  const { aim, glass } = usePalette();
  const setting = useSetting('aim');
  const [width, height] = [rect.width + 2 * BLEED, rect.height + 2 * BLEED];
  const d = setting === 'crosshair' ? crosshair(rect) : brackets(rect);
  const thickness = flash ? 8 : 4;
  return (
    <Svg width={width} height={height} viewBox={`${-BLEED} ${-BLEED} ${width} ${height}`}>
      {flash && <Rect width={rect.width} height={rect.height} fill={flash} fillOpacity={0.4} />}
      {/* The dark outline keeps it visible over a white label. */}
      <Path d={d} {...ROUND} stroke={glass} strokeWidth={thickness + 3} />
      <Path d={d} {...ROUND} stroke={flash || aim} strokeWidth={thickness} />
    </Svg>
  );
}

export default function FramingGuide() {
  const palette = usePalette();
  const [view, setView] = useState(null);
  const everything = useSetting('aim') === 'all';
  const warning = useScannerState((state) => state.lastWarning);
  const [warningAtMount] = useState(warning);
  const flashing = useChangedWithin(warning, DISPLAY.duplicateFlash) && warning !== warningAtMount;
  const flash = flashing && palette[FLASH_COLOURS[warning.outcome]];

  const guide = view && guideRect(view);

  return (
    <View style={styles.view} onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
      <View
        aria-hidden
        testID={flashing ? 'guide-flashing' : 'guide'}
        style={[styles.marks, { borderColor: flash || 'transparent' }]}
      >
        {guide && (flash || !everything) && <Marks rect={guide} flash={flash} />}
      </View>
      <View style={[styles.above, { height: guide?.y }]}>
        <AimHint />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  marks: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 8,
  },
  above: { justifyContent: 'flex-end', padding: SPACE.md },
});
