import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { afterPaint } from './afterPaint';

/** Sooner than anyone scrolls there, and late enough for the parts above to be drawn by themselves. */
const FAR_DOWN_MS = 150;

interface Props {
  /** For the part just under the first screenful: only its first drawing waits, and it goes before the parts below. */
  atFirst?: boolean;
  children: ReactNode;
}

/** Not a transition: on a slow device that would still be under way when the parts below joined it. */
function NextDown({ children }: Props): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => afterPaint(() => setIsDue(true)), []);
  return isDue && children;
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
