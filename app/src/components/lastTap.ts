import type { NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

/** A finger that bounces comes down again within this time, and within this distance either way. */
const BOUNCE_MS = 450;
const REACH = 24;

interface Place {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Where the last tap acted, for as long as it could bounce. `TapShield` covers that place. */
export const useLastTap = create<{ place: Place | null }>(() => ({ place: null }));
let last: { x: number; y: number; at: number; timer: ReturnType<typeof setTimeout> } | undefined;

/** False for the second half of a double tap. It goes by the touches' own times, since a busy app hears of them late. */
export function acceptTap({ pageX: x, pageY: y = 0, timestamp: at = 0 }: Partial<NativeTouchEvent> = {}): boolean {
  // A keyboard or a screen reader presses at no place, and does not bounce.
  if (!x) return true;
  if (last && at - last.at < BOUNCE_MS && Math.abs(x - last.x) < REACH && Math.abs(y - last.y) < REACH) return false;
  clearTimeout(last?.timer);
  last = { x, y, at, timer: setTimeout(() => useLastTap.setState({ place: null }), BOUNCE_MS) };
  useLastTap.setState({ place: { left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH } });
  return true;
}
