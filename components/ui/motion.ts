import { ReduceMotion, type WithSpringConfig } from 'react-native-reanimated';

/** With reduced motion on, each of these jumps straight to its end. */
export const SPRINGS = {
  /** A tab or a panel coming into view. */
  arrive: { duration: 220, dampingRatio: 1, reduceMotion: ReduceMotion.System },
  /** A bar filling. */
  fill: { duration: 600, dampingRatio: 1, reduceMotion: ReduceMotion.System },
  /** A reward. */
  cheer: { duration: 550, dampingRatio: 0.55, reduceMotion: ReduceMotion.System },
} satisfies Record<string, WithSpringConfig>;
