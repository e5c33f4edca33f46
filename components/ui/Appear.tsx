import { type ReactNode, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from './motion';

type Props = {
  spring?: keyof typeof SPRINGS;
  isShown?: boolean;
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
};

/** Fades and lifts its children into place when mounted, and each time `isShown` turns on. */
export function Appear({ spring = 'arrive', isShown = true, rise = 6, style, children }: Props) {
  const arrival = useSharedValue(0);
  useEffect(() => {
    arrival.set(isShown ? withSpring(1, SPRINGS[spring]) : 0);
  }, [arrival, isShown, spring]);
  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(1, 0.4 + 0.6 * arrival.get()),
    transform: [{ translateY: rise * (1 - arrival.get()) }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
