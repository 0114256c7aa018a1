import type { NavigationProp, ParamListBase } from '@react-navigation/native';

const CATCH_UP_MS = 500;

/** Each redraw that waits, with the way to stop listening for its screen. */
const behind = new Map<() => void, () => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function catchUp(): void {
  clearTimeout(timer);
  timer = undefined;
  const waiting = [...behind];
  behind.clear();
  for (const [redraw, stopListening] of waiting) {
    stopListening();
    redraw();
  }
}

/** Redraws now, unless the screen is covered. Then it waits a moment, or until it is uncovered, so that the one in view goes first. */
export function redrawInTurn(screen: NavigationProp<ParamListBase> | undefined, redraw: () => void): void {
  if (!screen || screen.isFocused()) return redraw();
  if (!behind.has(redraw)) behind.set(redraw, screen.addListener('focus', catchUp));
  timer ??= setTimeout(catchUp, CATCH_UP_MS);
}
