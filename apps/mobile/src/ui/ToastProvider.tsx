import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { announceMessage } from './announcements';
import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 5_000;
const LONG_TOAST_DURATION_MS = 10_000;
const MAX_SHORT_MESSAGE_LENGTH = 60;

interface ToastControls {
  /** Replaces the visible toast, if any, and announces `content.message`. */
  showToast: (content: ToastContent) => void;
  /** Keeps toasts above a bottom bar until the returned function is called. */
  registerBottomBar: (height: number) => () => void;
}

const ToastContext = createContext<ToastControls | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent>();
  const [bottomBars, setBottomBars] = useState<{ height: number }[]>([]);
  const controls = useMemo(() => {
    function registerBottomBar(height: number) {
      const bar = { height };
      setBottomBars((bars) => [...bars, bar]);
      return () => setBottomBars((bars) => bars.filter((other) => other !== bar));
    }
    return { showToast: setToast, registerBottomBar };
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    announceMessage(toast.message);
    const isLong = toast.action !== undefined || toast.message.length > MAX_SHORT_MESSAGE_LENGTH;
    const durationMs = isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          barHeight={Math.max(0, ...bottomBars.map(({ height }) => height))}
          onDismiss={() => setToast(undefined)}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controls;
}

/** Keeps toasts above a bottom bar while its screen is focused. `height` includes the inset. */
export function useToastOffset(height: number): void {
  const { registerBottomBar } = useToast();
  useFocusEffect(useCallback(() => registerBottomBar(height), [registerBottomBar, height]));
}
