export * from './colors';
export * from './contrast';
export * from './createThemedStyles';
export * from './lineColors';
export * from './MotionProvider';
export * from './ThemeProvider';
export * from './tokens';
