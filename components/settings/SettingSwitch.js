// A switch for one setting.
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import SwitchRow from '../ui/SwitchRow';

export default function SettingSwitch({ name, ...props }) {
  const { change } = useSettingsStore();
  return (
    <SwitchRow value={useSetting(name)} onChange={(on) => change({ [name]: on })} {...props} />
  );
}
