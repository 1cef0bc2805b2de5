export { useReducedMotion as useReduceMotion } from 'react-native-reanimated';

export * from './colors';
export * from './contrast';
export * from './createThemedStyles';
export * from './lineColors';
export * from './ThemeProvider';
export * from './tokens';
