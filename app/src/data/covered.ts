import type { NavigationProp, ParamListBase } from '@react-navigation/native';

const CATCH_UP_MS = 500;

type Screen = NavigationProp<ParamListBase>;

/** The redraws that each covered screen owes. */
const behind = new Map<Screen, Set<() => void>>();

function fallBehind(screen: Screen): Set<() => void> {
  const redraws = new Set<() => void>();
  const catchUp = (): void => {
    clearTimeout(timer);
    stopListening();
    behind.delete(screen);
    for (const redraw of redraws) redraw();
  };
  const timer = setTimeout(catchUp, CATCH_UP_MS);
  const stopListening = screen.addListener('focus', catchUp);
  behind.set(screen, redraws);
  return redraws;
}

/** Redraws now, unless the screen is covered. Then it waits a moment, or until it is uncovered, so that the one in view goes first. */
export function redrawInTurn(screen: Screen | undefined, redraw: () => void): void {
  if (!screen || (!behind.has(screen) && screen.isFocused())) return redraw();
  (behind.get(screen) ?? fallBehind(screen)).add(redraw);
}
