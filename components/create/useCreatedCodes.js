// Queries for created codes.
import { useStoreQuery } from '../../hooks/useStoreQuery';

export const useCreatedCodes = () => useStoreQuery(['codes'], ({ store }) => store.codes.list());

export const useCreatedCode = (id) =>
  useStoreQuery(['code', id], ({ store }) => store.codes.get(id));
