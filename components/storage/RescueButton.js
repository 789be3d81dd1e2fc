// Offers Rescue history beside an error that is damage, and nothing beside any other.
import { rescueHistory } from '../../contexts/runtime';
import { t } from '../../locales';
import { isDamage } from '../../utils/storageErrors';
import Button from '../ui/Button';

export default function RescueButton({ error }) {
  if (!isDamage(error)) return null;
  return <Button label={t('storage.rescue')} look="filled" onPress={() => rescueHistory()} />;
}
