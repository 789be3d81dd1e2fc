// The query for how many scans and sessions history holds.
import { useStoreQuery } from './useStoreQuery';

export const useHistorySize = () => useStoreQuery(['size'], ({ store }) => store.browse.size());
