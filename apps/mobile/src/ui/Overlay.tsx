import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useReduceMotion } from '../theme';

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * A scrim in a native modal, which takes screen-reader focus and returns it on dismissal.
 * A press on the scrim, Android's back button and VoiceOver's escape gesture call `onClose`.
 */
export function Overlay({ isVisible, onClose, children, style }: OverlayProps) {
  const styles = useStyles();
  const isMotionReduced = useReduceMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The escape gesture bubbles through native parents, and view flattening would remove this one.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, style]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
