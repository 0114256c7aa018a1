import { useEffect, useRef, type ReactElement } from 'react';
import { afterPaint } from './afterPaint';
import type { SheetPanelProps } from './SheetPanel';

/** Takes the focus, and closes on Escape. The browser is spared the gesture and animation libraries. */
export default function SheetPanel({ onDismiss, header, children }: SheetPanelProps): ReactElement {
  const panel = useRef<HTMLDivElement>(null);
  // Moving the focus is slow, so the sheet is shown first.
  useEffect(() => afterPaint(() => panel.current?.contains(document.activeElement) || panel.current?.focus()), []);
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
