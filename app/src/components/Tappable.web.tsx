import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import { acceptTap } from './lastTap';
import type { TappableProps } from './Tappable';

type Props = Pick<TappableProps, 'onPress' | 'repeats'> & ComponentProps<'button'>;

export default function Tappable({ onPress, repeats, className = '', ...rest }: Props): ReactElement {
  const press = ({ pageX, pageY, timeStamp }: MouseEvent): void => {
    // A caret left behind by a field that has gone makes Chromium search the whole page at each change.
    getSelection()?.removeAllRanges();
    if (repeats || acceptTap({ pageX, pageY, timestamp: timeStamp })) onPress();
  };
  return <button type="button" {...rest} className={`box select-none ${className}`} onClick={press} />;
}
