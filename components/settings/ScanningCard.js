// What happens on each scan: feedback, photo and place.
import { useState } from 'react';

import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { say } from '../../locales';
import { position } from '../../services/position';
import { attempt } from '../../utils/deadline';
import Card from '../Card';
import Words from '../Words';
import SettingSwitch from './SettingSwitch';

const described = (key) => ({ label: say(`settings.${key}`), hint: say(`settings.${key}Hint`) });

export default function ScanningCard() {
  const { change } = useSettingsStore();
  const tagging = useSetting('locationTagging');
  const [denied, setDenied] = useState(false);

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
