// The query for every list, newest first.
import { useStoreQuery } from './useStoreQuery';

export const useLists = () => useStoreQuery(['lists'], ({ store }) => store.lists.all());
