// The four tabs.
import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withErrorBoundary } from '../../components/ui/ErrorBoundary';
import Icon from '../../components/ui/Icon';
import { TAB_BAR_HEIGHT } from '../../constants/metrics';
import { TYPE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { t } from '../../locales';

const ICONS = {
  index: 'scan-outline',
  history: 'time-outline',
  create: 'qr-code-outline',
  settings: 'settings-outline',
};

export default function BottomTabs() {
  const { accent, muted } = usePalette();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenLayout={withErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPE.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height, elevation: 0 },
      }}
    >
      {Object.entries(ICONS).map(([name, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
