import { useMe } from './session';
import { useKnown } from './useRead';

/** A parent's children, which `useSync` keeps fresh. Anyone else has none. */
export const useChildren = () => useKnown('listChildren', useMe().role === 'parent' ? {} : null).data?.items ?? [];
