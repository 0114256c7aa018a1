import { createContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The open sheets, the top one last. `SheetHost` draws them. */
export const useSheets = create<{ open: { id: number; sheet: ReactElement }[] }>(() => ({ open: [] }));
let lastId = 0;

/** False inside a sheet that another has been opened over. */
export const IsTopSheet = createContext(true);

export function openSheet(sheet: ReactElement): void {
  Keyboard.dismiss();
  useSheets.setState(({ open }) => ({ open: [...open, { id: ++lastId, sheet }] }));
}

export function closeSheet(): void {
  useSheets.setState(({ open }) => ({ open: open.slice(0, -1) }));
}

export function replaceSheet(sheet: ReactElement): void {
  closeSheet();
  openSheet(sheet);
}

export function closeAllSheets(): void {
  useSheets.setState({ open: [] });
}
