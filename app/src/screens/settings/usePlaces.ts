import { useEffect, useState } from 'react';
import type * as tables from './places';

export type Places = typeof tables;

export const loadPlaces = (): Promise<Places> => import('./places');

/** Undefined until the tables have loaded, and in a browser that cannot fetch them. Show the codes meanwhile. */
export function usePlaces(): Places | undefined {
  const [places, setPlaces] = useState<Places>();
  useEffect(() => void loadPlaces().then(setPlaces, () => undefined), []);
  return places;
}
