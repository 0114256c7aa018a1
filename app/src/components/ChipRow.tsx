import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Wider than this is likely a counter PC, whose mouse cannot swipe. */
const WIDEST_PHONE = 700;

interface Props {
  /** One line that scrolls sideways, rather than as many lines as it takes. */
  scrolls?: boolean;
  inset?: boolean;
  children: ReactNode;
}

export default function ChipRow({ scrolls, inset, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  if (!scrolls || width > WIDEST_PHONE)
    return <View className={`flex-row flex-wrap gap-x-2 ${inset ? 'px-4' : ''}`}>{children}</View>;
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
