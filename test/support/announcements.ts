import { AccessibilityInfo } from 'react-native';

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

beforeEach(() => announceForAccessibilityWithOptions.mockClear());

/** The messages sent to the screen reader during this test, oldest first. */
export function listAnnouncements() {
  return announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
}
