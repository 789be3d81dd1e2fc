// What happens on each scan: feedback, photo and place.
import { useEffect, useState } from 'react';

import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { useShowing } from '../../hooks/useShowing';
import { say } from '../../locales';
import { position } from '../../services/position';
import { attempt } from '../../utils/deadline';
import Card from '../Card';
import Words from '../Words';
import SettingSwitch from './SettingSwitch';

const described = (key) => ({ label: say(`settings.${key}`), hint: say(`settings.${key}Hint`) });

export default function ScanningCard() {
  const { change, getState } = useSettingsStore();
  const tagging = useSetting('locationTagging');
  const [denied, setDenied] = useState(false);

  // Access can change in the device's settings, so it is read again on each return.
  const showing = useShowing();
  useEffect(() => {
    if (!showing || !getState().locationTagging) return;
    attempt(position.isAllowed).then((allowed) => setDenied(allowed === false));
  }, [showing, getState]);

  // The switch stays on after a denial, so that allowing access later is enough.
  async function setTagging(on) {
    change({ locationTagging: on, locationBannerShown: false });
    if (on) setDenied(!(await attempt(position.ask)));
  }

  return (
    <Card title={say('settings.scanning')}>
      <SettingSwitch name="vibrate" {...described('vibrate')} />
      <SettingSwitch name="sound" {...described('sound')} />
      <SettingSwitch name="saveThumbnails" {...described('thumbnails')} />
      <SettingSwitch name="locationTagging" {...described('location')} onChange={setTagging} />
      {tagging && denied && (
        <Words kind="label" tone="warning">
          {say('settings.locationDenied')}
        </Words>
      )}
    </Card>
  );
}
