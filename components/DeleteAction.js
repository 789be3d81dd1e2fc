// The header's trash button on a detail screen: it asks, deletes, and leaves.
import { usePrompts } from '../contexts/PromptContext';
import { goBack } from '../hooks/useLeaving';
import { say } from '../locales';
import IconButton from './IconButton';

/** `remove` resolves to whether it worked. */
export default function DeleteAction({ title, message, remove }) {
  const { confirm } = usePrompts();

  async function ask() {
    if ((await confirm({ title, message })) && (await remove())) goBack();
  }

  return (
    <IconButton label={say('common.delete')} icon="trash-outline" tone="danger" onPress={ask} />
  );
}
