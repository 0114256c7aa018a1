import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

/** Keeps every screen and sheet clear of the notch of a phone on its side. */
export default function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaView mode="margin" edges={['left', 'right']} style={{ flex: 1 }}>
        {children}
      </SafeAreaView>
    </GestureHandlerRootView>
  );
}
