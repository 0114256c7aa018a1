import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Picture, { type PictureProps } from './Picture';

const ZOOM = 3;

/** A tap enlarges the picture around that spot, and another shows it whole again. */
export default function ZoomablePicture({ photo, label }: PictureProps & { label: string }): ReactElement {
  const [spot, setSpot] = useState<number[]>();
  return (
    <View
      role="img"
      aria-label={label}
      className="flex-1 overflow-hidden"
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        setSpot(spot ? undefined : [nativeEvent.locationX, nativeEvent.locationY, 0])
      }
    >
      <View
        style={[{ flex: 1, pointerEvents: 'none' }, spot && { transformOrigin: spot, transform: [{ scale: ZOOM }] }]}
      >
        <Picture whole photo={photo} />
      </View>
    </View>
  );
}
