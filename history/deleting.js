// Deleting scans together with their photos.
import { removeDiscardedFiles } from './sweep';
import { bestEffort } from '../utils/bestEffort';

/** `{ seqs }` or `{ sessionId }`. Records go first. A photo that will not go is left to the sweep. */
export async function removeScans(parts, { seqs, sessionId }, onProgress) {
  const { deleting } = parts.store;
  if (seqs) await deleting.removeScans(seqs, onProgress);
  else await deleting.removeSession(sessionId, onProgress);
  await bestEffort('fileRemoval', () => removeDiscardedFiles(parts));
}
