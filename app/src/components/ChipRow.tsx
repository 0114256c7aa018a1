import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Box from './Box';
import Later from './Later';

/** Wider than this is likely a counter PC, whose mouse cannot swipe. */
const WIDEST_PHONE = 700;
/** About as many as a phone shows before a swipe. */
const FIRST_CHIPS = 5;

interface Props {
  /** One line that scrolls sideways, rather than as many lines as it takes. */
  scrolls?: boolean;
  inset?: boolean;
  children: ReactNode;
}

export default function ChipRow({ scrolls, inset, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  if (!scrolls || width > WIDEST_PHONE)
    return <Box className={`flex-row flex-wrap gap-x-2 ${inset ? 'px-4' : ''}`}>{children}</Box>;
  const chips = Children.toArray(children);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName={`gap-2 ${inset ? 'px-4' : ''}`}
    >
      {chips.slice(0, FIRST_CHIPS)}
      {chips.length > FIRST_CHIPS && <Later atFirst>{chips.slice(FIRST_CHIPS)}</Later>}
    </ScrollView>
  );
}
