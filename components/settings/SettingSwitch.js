// A switch for one setting.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import SwitchRow from '../ui/SwitchRow';

export default function SettingSwitch({ name, ...props }) {
  const { change } = useSettingsStore();
  return (
    <View style={styles.row}>
      <SwitchRow value={useSetting(name)} onChange={(on) => change({ [name]: on })} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });
