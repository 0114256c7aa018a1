import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Sooner than anyone scrolls there, and late enough for the parts above to be drawn by themselves. */
const FAR_DOWN_MS = 150;

interface Props {
  /** For the part just under the first screenful: only its first drawing waits, and it goes before the parts below. */
  atFirst?: boolean;
  children: ReactNode;
}

function NextDown({ children }: Props): ReactNode {
  return useDeferredValue(true, false) && children;
}

function FarDown({ children }: Props): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsDue(true)), FAR_DOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return useDeferredValue(isDue && children);
}

/** For the lower part of a screen: it is drawn, and redrawn, only after the rest has been shown. */
export default function Later({ atFirst, children }: Props): ReactNode {
  return atFirst ? <NextDown>{children}</NextDown> : <FarDown>{children}</FarDown>;
}
