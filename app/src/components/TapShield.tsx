import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLastTap } from './lastTap';

/** A tap's place is counted from the left in Arabic too. */
const LAYER = { position: 'absolute', inset: 0, direction: 'ltr', pointerEvents: 'box-none' } as const;

/** An unseen patch under the finger, so that a double tap does not reach a field that its first half uncovered. */
export default function TapShield(): ReactElement {
  const place = useLastTap((state) => state.place);
  return <View style={LAYER}>{place && <View collapsable={false} style={{ position: 'absolute', ...place }} />}</View>;
}
