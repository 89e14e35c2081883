import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const KEYFRAMES = {
  beat: { to: { transform: [{ scale: 1.1 }] } },
  fade: { to: { opacity: 0.45 } },
};

export function Pulse({ kind, children }: { kind: keyof typeof KEYFRAMES; children: ReactNode }) {
  if (useReducedMotion()) return children;
  return (
    <Animated.View
      style={{
        animationName: KEYFRAMES[kind],
        animationDuration: 700,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
      }}
    >
      {children}
    </Animated.View>
  );
}
