import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Only the first drawing waits; changes show at once. */
  atFirst?: boolean;
  children: ReactNode;
}

/** For the lower part of a screen: it is drawn, and redrawn, only after the rest has been shown. */
export default function Later({ atFirst, children }: Props): ReactNode {
  const deferred = useDeferredValue(atFirst || children, null);
  return atFirst ? deferred && children : deferred;
}
