import { Children, type ReactElement, type ReactNode } from 'react';
import Box from '../../components/Box';

/** Buttons of equal width, two to a line. */
export default function ButtonGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <Box className="grow basis-2/5">{button}</Box>)}
    </Box>
  );
}
