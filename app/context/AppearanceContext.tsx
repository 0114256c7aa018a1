import { createContext, useContext } from 'react';

export interface Appearance {
  rtl: boolean;
  fontScale: number;
}

export const AppearanceContext = createContext<Appearance>({ rtl: false, fontScale: 1 });

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}
