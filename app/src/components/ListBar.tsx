import type { ReactElement, ReactNode } from 'react';
import Box from './Box';
import IconButton from './IconButton';

interface Props {
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

/** Heads a list: its search or title, and the button that adds to it. */
export default function ListBar({ addLabel, onAdd, children }: Props): ReactElement {
  return (
    <Box className="flex-row items-center justify-between gap-2 px-4 pb-1 pt-2">
      {children}
      <IconButton icon="add" look="filled" label={addLabel} onPress={onAdd} />
    </Box>
  );
}
