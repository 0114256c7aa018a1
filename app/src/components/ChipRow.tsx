import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  /** One line that scrolls sideways, rather than as many lines as it takes. */
  scrolls?: boolean;
  inset?: boolean;
  children: ReactNode;
}

export default function ChipRow({ scrolls, inset, children }: Props): ReactElement {
  if (!scrolls) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName={`gap-2 ${inset ? 'px-4' : ''}`}
    >
      {children}
    </ScrollView>
  );
}
