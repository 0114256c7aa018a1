import { useEffect, useRef, type ReactElement } from 'react';
import type { SheetPanelProps } from './SheetPanel';

/** Takes the focus, and closes on Escape. The browser is spared the gesture and animation libraries. */
export default function SheetPanel({ onDismiss, header, children }: SheetPanelProps): ReactElement {
  const panel = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // Focusing lays the page out, which the coming frame does anyway.
    const frame = requestAnimationFrame(() => {
      if (!panel.current?.contains(document.activeElement)) panel.current?.focus();
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return (
    <div
      ref={panel}
      tabIndex={-1}
      className="flex min-h-0 flex-col rounded-t-sheet bg-page outline-none"
      onKeyDownCapture={({ key }) => key === 'Escape' && onDismiss()}
    >
      {header}
      {children}
    </div>
  );
}
