// The duplicate window's choices, for Scan options and Settings.
import { usePrompts } from '../../contexts/PromptContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { useDuplicateWindow } from '../../hooks/useDuplicateWindow';
import { t } from '../../locales';
import { deviceClock } from '../../services/clock';
import { WINDOW_CHOICES, windowLabel } from '../../utils/duplicateWindow';
import { fullTime } from '../../utils/times';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function WindowChoices({ onChoose }) {
  const settings = useSettingsStore();
  const { show } = usePrompts();
  const current = windowLabel(useDuplicateWindow());
  const since = useSetting('duplicateSince');
  const time = since && fullTime(since);

  const mayStartAgain = () =>
    show({
      title: t('window.restartTitle'),
      message: t('window.restart', { time }),
      choices: [{ label: t('window.restartAction'), value: true }],
      dismissLabel: t('window.keep'),
    });

  async function choose(change) {
    onChoose?.();
    const starts = change.duplicateFromNow && (!since || (await mayStartAgain()));
    settings.change(starts ? { ...change, duplicateSince: deviceClock.wall() } : change);
  }

  return (
    <ListGroup role="radiogroup" title={t('window.title')}>
      {WINDOW_CHOICES.map(({ label, hint, change }) => (
        <ListRow
          key={label}
          label={label}
          hint={change.duplicateFromNow && since ? t('window.since', { time }) : hint}
          checked={label === current}
          onPress={() => choose(change)}
        />
      ))}
      {WINDOW_CHOICES.every(({ label }) => label !== current) && (
        <ListRow label={current} checked />
      )}
    </ListGroup>
  );
}
