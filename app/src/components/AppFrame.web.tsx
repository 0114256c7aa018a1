import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { typeSizes, typeStyle, type TypeSize } from '../theme';

/** On a counter PC the app is a column in the middle of the window. It also gives the text classes their sizes. */
export default function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppearance();
  const sizes = Object.keys(typeSizes).flatMap((size) => {
    const { fontSize, lineHeight } = typeStyle(size as TypeSize, appearance);
    return [
      [`--${size}`, `${fontSize}px`],
      [`--${size}-line`, `${lineHeight}px`],
    ];
  });
  return (
    <View role="main" className="flex-1 items-center bg-field" {...{ dir: appearance.rtl ? 'rtl' : 'ltr' }}>
      <div className="box w-full max-w-3xl flex-1 border-line bg-page md:border-x" style={Object.fromEntries(sizes)}>
        {children}
      </div>
    </View>
  );
}
