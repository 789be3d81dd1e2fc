// The system's file picker, which needs no permission. What is picked is read from a private copy.
import { Directory, File, Paths } from 'expo-file-system';

import { files, PICKED_FOLDER, readPart, removeIfThere } from './files';
import { bestEffort } from '../utils/bestEffort';
import { checkFileSize, checkFreeSpace } from '../utils/fileSizes';

let pickCount = 0;

async function bringInto(folder, picked, maxBytes) {
  // iOS hands over a copy, in a folder that the app does not sweep.
  if (picked.uri.startsWith('file:')) return picked.move(folder);
  // Android gives the user's own file, on which a handle does not stay open. Only a copy into a
  // folder tells its name.
  checkFileSize(picked.size, maxBytes);
  await checkFreeSpace(files, picked.size);
  return picked.copy(folder);
}

/**
 * Resolves to null if the user cancels, or to `{ name, size, read(offset, length), discard() }`.
 * A file past `maxBytes` is refused with a UserError. `discard` never fails.
 */
export async function pickFile({ maxBytes }) {
  const { result: picked, canceled } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (canceled) return null;

  const folder = new Directory(Paths.cache, PICKED_FOLDER, `${Date.now()}-${(pickCount += 1)}`);
  const discard = () => bestEffort('temporaryFiles', () => removeIfThere(folder));
  try {
    folder.create({ intermediates: true });
    await bringInto(folder, picked, maxBytes);
    const [copy] = folder.list();
    checkFileSize(copy.size, maxBytes);
    return {
      name: copy.name,
      size: copy.size,
      read: (offset, length) => readPart(copy, offset, length),
      discard,
    };
  } catch (error) {
    await discard();
    throw error;
  }
}
