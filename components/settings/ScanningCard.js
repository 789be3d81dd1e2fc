// What happens on each scan: feedback, photo and place.
import { useEffect, useState } from 'react';

import SettingSwitch from './SettingSwitch';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { t } from '../../locales';
import { position } from '../../services/position';
import { bestEffort } from '../../utils/bestEffort';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ListGroup from '../ui/ListGroup';

const described = (key) => ({ label: t(`settings.${key}`), hint: t(`settings.${key}Hint`) });

export default function ScanningCard() {
  const { change, getState } = useSettingsStore();
  const tagging = useSetting('locationTagging');
  const [denied, setDenied] = useState(false);

  // Access can change in the device's settings, so it is read again on each return.
  const showing = useIsScreenActive();
  useEffect(() => {
    if (!showing || !getState().locationTagging) return;
    bestEffort('permission', position.isAllowed).then((allowed) => setDenied(allowed === false));
  }, [showing, getState]);

  // The switch stays on after a denial, so that allowing access later is enough.
  async function setTagging(on) {
    change({ locationTagging: on, locationBannerShown: false });
    if (on) setDenied(!(await bestEffort('permission', position.ask)));
  }

  return (
    <Card title={t('settings.scanning')}>
      <ListGroup>
        <SettingSwitch name="vibrate" {...described('vibrate')} />
        <SettingSwitch name="sound" {...described('sound')} />
        <SettingSwitch name="saveThumbnails" {...described('thumbnails')} />
        <SettingSwitch name="locationTagging" {...described('location')} onChange={setTagging} />
      </ListGroup>
      {tagging && denied && (
        <AppText variant="label" tone="warning">
          {t('settings.locationDenied')}
        </AppText>
      )}
    </Card>
  );
}
