import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Follows the system's setting without loading reanimated, which is large. */
export const useReducedMotion: () => boolean = create<boolean>(set => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', reduced =>
    set(reduced),
  );
  return false;
});
