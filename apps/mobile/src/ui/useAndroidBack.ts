import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBackPress` in place of navigating back, while it is defined and the screen is focused. */
export function useAndroidBack(onBackPress: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBackPress || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackPress();
        return true;
      });
      return () => subscription.remove();
    }, [onBackPress]),
  );
}
