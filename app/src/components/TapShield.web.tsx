import type { ReactElement } from 'react';
import { useLastTap } from './lastTap';

/** As on a phone. It also leaves the focus in the field that the first tap opened. */
export default function TapShield(): ReactElement | null {
  const place = useLastTap((state) => state.place);
  return (
    place && (
      <div
        id="tap-shield"
        className="fixed z-50 cursor-pointer"
        style={place}
        onMouseDown={(event) => event.preventDefault()}
      />
    )
  );
}
