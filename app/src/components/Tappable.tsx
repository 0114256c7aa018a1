import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { acceptTap } from './lastTap';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Meant to be tapped several times running, as a stepper is. */
  repeats?: boolean;
}

/** Whatever can be tapped. A double tap acts once. */
export default function Tappable({ onPress, repeats, ...rest }: TappableProps): ReactElement {
  const press = (event?: GestureResponderEvent): void => {
    // A keyboard or a screen reader presses at no place, and does not bounce.
    if (repeats || !event?.nativeEvent.pageX || acceptTap(event)) onPress();
  };
  return <Pressable {...rest} onPress={press} />;
}
