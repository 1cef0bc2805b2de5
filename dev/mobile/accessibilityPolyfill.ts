import { AccessibilityInfo } from 'react-native';

// react-native-web does not implement sendAccessibilityEvent.
AccessibilityInfo.sendAccessibilityEvent ??= () => undefined;
