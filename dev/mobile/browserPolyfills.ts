import { AccessibilityInfo, Appearance } from 'react-native';

// react-native-web does not implement these.
AccessibilityInfo.announceForAccessibilityWithOptions ??= () => undefined;
AccessibilityInfo.sendAccessibilityEvent ??= () => undefined;
Appearance.setColorScheme ??= () => undefined;
