// Four brackets to aim with. A duplicate flashes them, and the screen's edge, amber.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { DISPLAY } from '../../constants/durations';
import { useScannerState } from '../../contexts/CoreContext';
import { usePalette } from '../../contexts/PaletteContext';
import { useChangedWithin } from '../../hooks/useChangedWithin';

const SIDE = 262;
const ROOMY_HEIGHT = 844;
const BRACKETS = 'M6 46V6H46 M216 6H256V46 M256 216V256H216 M46 256H6V216';
const LINE = { d: BRACKETS, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export default function FramingGuide() {
  const { aim, amber, glass } = usePalette();
  const duplicateId = useScannerState(
    (state) => state.toast?.outcome === 'duplicate' && state.toast.id,
  );
  const [idAtMount] = useState(duplicateId);
  const flashing =
    useChangedWithin(duplicateId, DISPLAY.duplicateFlash) && duplicateId !== idAtMount;
  // On a short screen it shrinks and rises, to stay clear of the toast.
  const lack = Math.max(0, ROOMY_HEIGHT - useWindowDimensions().height);
  const side = SIDE - 0.35 * lack;

  return (
    <View
      aria-hidden
      testID={flashing ? 'guide-flashing' : 'guide'}
      style={[
        styles.guide,
        { paddingBottom: 0.4 * lack, borderColor: flashing ? amber : 'transparent' },
      ]}
    >
      <Svg width={side} height={side} viewBox={`0 0 ${SIDE} ${SIDE}`}>
        {flashing && <Rect x={6} y={6} width={250} height={250} fill={amber} fillOpacity={0.4} />}
        {/* The dark outline keeps it visible over a white label. */}
        <Path {...LINE} stroke={glass} strokeWidth={flashing ? 11 : 7} />
        <Path {...LINE} stroke={flashing ? amber : aim} strokeWidth={flashing ? 8 : 4} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 8,
    pointerEvents: 'none',
  },
});
