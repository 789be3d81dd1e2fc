// The row under the toast: Type a code, Scan options with the window in force, and End session.
import { StyleSheet, useWindowDimensions } from 'react-native';

import ScanOptions from './ScanOptions';
import TypeCode from './TypeCode';
import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useDuplicateWindow } from '../../hooks/useDuplicateWindow';
import { t } from '../../locales';
import { windowLabel } from '../../utils/duplicateWindow';
import { GlassButton } from '../ui/Glass';
import Row from '../ui/Row';

const ROOMY_WIDTH = 380;
const LONGEST_BESIDE_ICON = 4;

export default function BottomControls() {
  const { scanner } = useCore();
  const { openSheet, report } = usePrompts();
  const sessionOpen = useScannerState((state) => state.session !== null);
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  const window = windowLabel(useDuplicateWindow());

  return (
    <Row style={styles.row}>
      <GlassButton
        icon="keypad"
        text={t(narrow ? 'typeCode.short' : 'typeCode.title')}
        label={t('typeCode.title')}
        onPress={() =>
          openSheet({
            title: t('typeCode.title'),
            typing: true,
            render: (close) => <TypeCode onDone={close} />,
          })
        }
      />
      <GlassButton
        icon={narrow && window.length > LONGEST_BESIDE_ICON ? undefined : 'options'}
        text={window}
        label={t('options.title')}
        accessibilityHint={t('window.inForce', { window })}
        onPress={() => openSheet({ title: t('options.title'), render: () => <ScanOptions /> })}
        style={styles.options}
      />
      <GlassButton
        text={t('scan.endSession')}
        disabled={!sessionOpen}
        onPress={() => report(t('errors.change'), scanner.endSession)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, pointerEvents: 'box-none' },
  options: { flexShrink: 1, marginRight: 'auto' },
});
