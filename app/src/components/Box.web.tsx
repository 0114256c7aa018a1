import type { ComponentProps, ReactElement } from 'react';

/** A bare element, since react-native-web's View runs a dozen hooks and works out its styles at each drawing. */
export default function Box({ className = '', ...rest }: ComponentProps<'div'>): ReactElement {
  return <div {...rest} className={`box ${className}`} />;
}
