// Offers Rescue history beside an error that is damage, and nothing beside any other.
import { useRescue } from './useRescue';
import { t } from '../../locales';
import { isDamage } from '../../utils/storageErrors';
import Button from '../ui/Button';

export default function RescueButton({ error }) {
  const { rescue } = useRescue();
  return isDamage(error) && <Button label={t('storage.rescue')} look="filled" onPress={rescue} />;
}
