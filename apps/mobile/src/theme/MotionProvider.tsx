import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const IsMotionReducedContext = createContext(false);

/** Follows the system's Reduce Motion setting, which Reanimated reads only at launch. */
export function MotionProvider({ children }: PropsWithChildren) {
  const wasReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <IsMotionReducedContext value={isReduced}>
      {isReduced !== wasReducedAtLaunch && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </IsMotionReducedContext>
  );
}

export function useReduceMotion(): boolean {
  return use(IsMotionReducedContext);
}
