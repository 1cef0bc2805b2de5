import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { announceMessage } from './announcements';
import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 5_000;
const LONG_TOAST_DURATION_MS = 10_000;
const MAX_SHORT_MESSAGE_LENGTH = 60;

interface ToastControls {
  /** Replaces the visible toast, if any, and announces `content.message`. */
  showToast: (content: ToastContent) => void;
}

const ToastContext = createContext<ToastControls | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent>();
  const controls = useMemo(() => ({ showToast: setToast }), []);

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
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(undefined)} />}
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
