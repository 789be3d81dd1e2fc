// Removes what a kill or a failure left behind: temporary files, and images that were given up.
import { bestEffort } from '../utils/bestEffort';
import { removeDiscardedFiles } from './deleting';

/** Call at launch, without waiting. */
export const sweepLeftovers = (parts) =>
  Promise.all([
    bestEffort('temporaryFiles', () => parts.files.clearTemporary()),
    bestEffort('fileRemoval', () => removeDiscardedFiles(parts)),
  ]);
