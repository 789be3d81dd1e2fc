// Storing an image together with the record that names it, so that neither is left alone.
import { withTimeout } from './async';
import { bestEffort } from './bestEffort';

export const discardImage = (files, path) =>
  bestEffort('fileRemoval', () => withTimeout(() => files.remove([path])));

/** `claim()` writes the record, and resolves to whether it did. */
export async function storeImage(files, path, base64, claim) {
  let claimed = false;
  try {
    await withTimeout(() => files.write(path, base64));
    claimed = await claim();
  } finally {
    if (!claimed) discardImage(files, path);
  }
}
