import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers late, so a component that animates as it appears starts from the last answer.
let lastAnswer = false;

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(lastAnswer);
  useEffect(() => {
    const update = (answer: boolean) => {
      lastAnswer = answer;
      setReduced(answer);
    };
    AccessibilityInfo.isReduceMotionEnabled().then(update);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      update,
    );
    return () => listener.remove();
  }, []);
  return reduced;
}
