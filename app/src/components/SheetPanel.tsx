import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IsTopSheet } from './sheets';

const DISMISS_DISTANCE = 80;
const FIT = { flexShrink: 1 };

export interface SheetPanelProps {
  onDismiss: () => void;
  header: ReactNode;
  children: ReactNode;
}

/** Slides in, and closes on a drag of its header or on the back button. */
export default function SheetPanel({ onDismiss, header, children }: SheetPanelProps): ReactElement {
  const dragged = useSharedValue(0);
  const drag = Gesture.Pan()
    .activeOffsetY(10)
    .onChange(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    });
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const isTop = useContext(IsTopSheet);
  useEffect(() => {
    // The last to subscribe hears first, and a hidden sheet subscribes again whenever it is redrawn.
    if (!isTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTop, onDismiss]);
  return (
    <Animated.View entering={SlideInDown.duration(180)} style={FIT}>
      <Animated.View style={[FIT, position]}>
        <View className="shrink rounded-t-sheet bg-page">
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{header}</View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </Animated.View>
  );
}
