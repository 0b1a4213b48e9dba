import {useEffect, useSyncExternalStore} from 'react';

import type {Chore} from '@/model/map/Chore';
import type {Published} from '@/model/map/Published';

export const usePublished = <State extends object>(source: Published<State>) =>
  useSyncExternalStore(source.subscribe, source.read);

/** Stops the chore with the component, and throws its failure to the boundary around the map. */
export const useChore = <State extends object>(chore: Chore<State>) => {
  useEffect(() => () => chore.stop(), [chore]);
  const state = usePublished(chore);
  if (state.failure) throw state.failure;
  return state;
};
