import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something once it has finished its sentence. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
