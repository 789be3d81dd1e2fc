// The one top row: the counter, which opens Totals, and the torch, zoom and duplicate alert.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TEXT_SCALE } from '../../constants/typography';
import { useScannerState } from '../../contexts/CoreContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { t } from '../../locales';
import { itemCount, joinFacts } from '../../utils/sessionText';
import { totalsRoute } from '../totals/totalsRoute';
import AppText from '../ui/AppText';
import { Glass, GlassButton } from '../ui/Glass';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

const ON_GLASS = { tone: 'onGlass', maxFontSizeMultiplier: TEXT_SCALE.button };

function Counter() {
  const session = useScannerState((state) => state.session);
  const list = useScannerState((state) => state.list);
  const count = session?.count ?? 0;
  const items = session && session.items !== count && itemCount(session.items);
  // The figure comes first, since a long name is cut.
  const detail = list
    ? joinFacts(t('scan.progress', list), items, session?.name ?? list.name)
    : joinFacts(items, session?.name);
  const scope = list ? { listId: list.id } : { sessionIds: session ? [session.id] : [] };

  return (
    <Touchable
      accessibilityHint={t('scan.counterHint')}
      onPress={() => router.navigate(totalsRoute(scope))}
      style={styles.counter}
    >
      <Glass style={styles.counterGlass}>
        <AppText variant="label" {...ON_GLASS} style={styles.figures}>
          {t('scan.counter', { count: String(count) })}
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" {...ON_GLASS} numberOfLines={1} style={styles.figures}>
            {detail}
          </AppText>
        )}
      </Glass>
    </Touchable>
  );
}

function Toggle({ on, icons, tone = 'aim', ...props }) {
  return (
    <GlassButton
      role="switch"
      aria-checked={on}
      icon={icons[on ? 0 : 1]}
      tone={on ? tone : 'onGlass'}
      {...props}
    />
  );
}

// Ionicons has no zoom icon, so a plus or a minus is drawn inside its magnifier.
function ZoomButton({ zoomed, onPress }) {
  const tone = zoomed ? 'aim' : 'onGlass';
  return (
    <Touchable aria-label={t(zoomed ? 'scan.zoomOut' : 'scan.zoomIn')} onPress={onPress}>
      <Glass style={styles.round}>
        <View>
          <Icon name="search-outline" size={24} tone={tone} />
          <View style={styles.sign}>
            <Icon name={zoomed ? 'remove' : 'add'} size={14} tone={tone} />
          </View>
        </View>
      </Glass>
    </Touchable>
  );
}

export default function TopBar({ torch, onTorch, zoomed, onZoom }) {
  const settings = useSettingsStore();
  const alertOn = useSetting('duplicateAlert');
  return (
    <Row style={styles.bar}>
      <Counter />
      <Toggle
        label={t('scan.torch')}
        on={torch}
        icons={['flashlight', 'flashlight-outline']}
        onPress={() => onTorch(!torch)}
      />
      <ZoomButton zoomed={zoomed} onPress={onZoom} />
      <Toggle
        label={t('scan.alert')}
        on={alertOn}
        icons={['notifications', 'notifications-off-outline']}
        tone="amber"
        onPress={() => settings.change({ duplicateAlert: !alertOn })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-start', columnGap: 6, pointerEvents: 'box-none' },
  counter: { flexShrink: 1, marginRight: 'auto' },
  counterGlass: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  round: { paddingHorizontal: 0 },
  sign: {
    position: 'absolute',
    inset: 0,
    paddingRight: 3,
    paddingBottom: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figures: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
