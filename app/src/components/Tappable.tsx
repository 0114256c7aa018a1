import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import type { BoxProps } from './Box';
import { acceptTap } from './lastTap';

export interface TappableProps extends BoxProps {
  onPress: () => void;
  disabled?: boolean;
  /** Meant to be tapped several times running, as a stepper is. */
  repeats?: boolean;
  tabIndex?: -1;
}

/** Whatever can be tapped. A double tap acts once. */
export default function Tappable({ onPress, repeats, ...rest }: TappableProps): ReactElement {
  const press = (event?: GestureResponderEvent): void => {
    if (repeats || acceptTap(event?.nativeEvent)) onPress();
  };
  return <Pressable {...rest} onPress={press} />;
}
