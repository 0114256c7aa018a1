import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons of equal width, two to a line. */
export default function ButtonGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="grow basis-2/5">{button}</View>)}
    </View>
  );
}
