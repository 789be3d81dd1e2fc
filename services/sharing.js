// Handing a file or a text over. The share sheet resolves on cancel too, so nothing may say "shared".
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { bestEffort } from '../utils/bestEffort';

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

export const shareFile = (file) => shareAsync(file.uri, TYPES[file.name.split('.').at(-1)]);

export const shareText = (message) => Share.share({ message });

async function saveInto(folder, file) {
  try {
    await new File(file.uri).copy(folder);
  } catch (error) {
    // Half a copy would pass for a backup. On Android, a name starts with its folder's.
    await bestEffort('afterFailure', () =>
      folder
        .list()
        .find((entry) => entry.name.endsWith(file.name))
        ?.delete(),
    );
    throw error;
  }
}

/** Asks for a folder. Resolves to `save(file)`, or to null if the user cancels. */
export async function pickFolder() {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return (file) => saveInto(folder, file);
  } catch (error) {
    // ERR_PICKER_CANCELLED on Android, and ERR_FILE_PICKING_CANCELLED on iOS.
    if (error.code?.endsWith('_CANCELLED')) return null;
    throw error;
  }
}
