import type { ComponentType } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export type AriaProps = Pick<ViewProps, 'role' | Extract<keyof ViewProps, `aria-${string}`>>;

/** What a phone and a browser both understand as it stands. For more, such as `onLayout`, use `View`. */
export interface BoxProps extends AriaProps, Pick<ViewProps, 'className' | 'children'> {
  style?: Pick<ViewStyle, 'width' | 'height' | 'minHeight' | 'paddingTop' | 'paddingBottom'>;
}

export default View as ComponentType<BoxProps>;
