// Bringing an archive in: first its preview, then the merge. Its libraries load on first use.
import { followProgress } from './pacing';

/** `parts` are the core's, and `isSoundCode(code)`. `options` may hold `onProgress` and `signal`. */
export const createImporter = (parts) => ({
  /**
   * Checks all of a picked file and changes nothing. Resolves to `{ preview, merge }`; the file
   * must stay until `merge({ listId, restoreDeleted }, options)` has settled.
   */
  async open(file, options) {
    const { checkArchive } = require('./archive/checking');
    const { mergeArchive } = require('./archive/merging');
    const { explainingZip } = require('./archive/reading');

    const checked = await explainingZip(() => checkArchive(parts, file, followProgress(options)));
    return {
      preview: checked.preview,
      merge: (choices, mergeOptions) =>
        explainingZip(() => mergeArchive(parts, checked, choices, followProgress(mergeOptions))),
    };
  },
});
