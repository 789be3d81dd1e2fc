// End session, and Continue last session.
import { StyleSheet } from 'react-native';

import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { say } from '../../locales';
import Line from '../Line';
import { GlassButton } from './Glass';

export default function SessionControls() {
  const { scanner } = useCore();
  const { report } = usePrompts();
  const sessionOpen = useScannerState((state) => state.sessionOpen);
  // Also offered after a stray first read was undone, which leaves an empty session open.
  const last = useScannerState((state) => (state.count === 0 ? state.lastSession : null));
  const change = (action) => () => report(say('errors.change'), action);

  return (
    <Line wrap style={styles.controls}>
      {last && (
        <GlassButton
          icon="play"
          text={say('scan.continueLast', { count: String(last.count) })}
          onPress={change(() => scanner.continueSession(last.id))}
          style={styles.button}
        />
      )}
      {sessionOpen && (
        <GlassButton
          icon="stop"
          text={say('scan.endSession')}
          onPress={change(scanner.endSession)}
          style={styles.end}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: 6, pointerEvents: 'box-none' },
  // On opposite sides, so that a double tap on one does not reach the other.
  end: { marginLeft: 'auto' },
  button: { maxWidth: '100%' },
});
