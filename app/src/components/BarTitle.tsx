import type { ReactElement } from 'react';
import Text from './Text';

interface Props {
  title: string;
  /** About how many letters fit on one line at full size. */
  room: number;
}

/** A screen's title. A long one is set smaller and wraps, since the name may be nowhere else. */
export default function BarTitle({ title, room }: Props): ReactElement {
  const size = title.length <= room ? 'title' : title.length <= 2 * room ? 'body' : 'secondary';
  return (
    <Text role="heading" aria-level={1} size={size} weight="bold" className="flex-1 py-1">
      {title}
    </Text>
  );
}
