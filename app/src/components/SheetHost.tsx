import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { IsTopSheet, useSheets } from './sheets';

/** Draws the open sheets over its children, which are out of reach meanwhile. */
export default function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const open = useSheets((state) => state.open);
  // Putting a whole screen out of reach restyles it all, so the sheet is shown first.
  const covered = useDeferredValue(open.length > 0) && open.length > 0;
  return (
    <>
      {/* Were it flattened while in reach, each sheet would move the whole screen to a new native parent. */}
      <View collapsable={false} className="flex-1" aria-hidden={covered} {...(covered && { inert: true })}>
        {children}
      </View>
      {open.map(({ id, sheet }, index) => (
        <View key={id} className="absolute inset-0" style={index < open.length - 1 && { display: 'none' }}>
          <IsTopSheet value={index === open.length - 1}>{sheet}</IsTopSheet>
        </View>
      ))}
    </>
  );
}
