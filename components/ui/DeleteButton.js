// The header's trash button on a detail screen: it asks, deletes, and leaves.
import IconButton from './IconButton';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { goBack } from '../../services/navigation';

/** `remove` resolves to whether it worked. */
export default function DeleteButton({ title, message, remove }) {
  const { confirm } = usePrompts();

  async function ask() {
    if ((await confirm({ title, message })) && (await remove())) goBack();
  }

  return <IconButton label={t('common.delete')} icon="trash-outline" tone="danger" onPress={ask} />;
}
