import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

export default function Confetti({ onEnd }: { onEnd: () => void }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden" style={{ pointerEvents: 'none' }}>
      <ConfettiCannon count={60} origin={{ x: width / 2, y: 0 }} fallSpeed={1800} fadeOut onAnimationEnd={onEnd} />
    </View>
  );
}
