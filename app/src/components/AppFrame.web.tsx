import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';

/** On a counter PC the app is a column in the middle of the window. */
export default function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { rtl } = useAppearance();
  return (
    <View role="main" className="flex-1 items-center bg-field" {...{ dir: rtl ? 'rtl' : 'ltr' }}>
      <View className="w-full max-w-3xl flex-1 border-line bg-page md:border-x">{children}</View>
    </View>
  );
}
