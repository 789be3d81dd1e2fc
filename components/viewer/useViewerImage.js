// The query for the image of a scan or a created code, with its size.
import { Image } from 'react-native';

import { useStoreQuery } from '../../hooks/useStoreQuery';
import { files } from '../../services/files';
import { withTimeout } from '../../utils/async';

const PATHS = {
  scan: async (store, id) => (await store.scans.get(id))?.thumbnailPath,
  code: async (store, id) => (await store.codes.get(id))?.imagePath,
};

async function readImage(path) {
  const uri = path && (await files.uriOf(path));
  if (!uri) return null;
  const size = await new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
  return { uri, size };
}

export const useViewerImage = (of, id) =>
  useStoreQuery(['image', of, id], ({ store }) =>
    withTimeout(async () => readImage(await PATHS[of](store, id))),
  );
