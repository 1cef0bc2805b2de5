import { useEffect } from 'react';

import { addWriteErrorListener } from '../stores/createPersistedStore';
import { useToast } from '../ui';

const MESSAGE = "Alight couldn't save to this phone. Free up some storage, or changes may be lost.";

/** Shows a toast when a store's write fails, since its state then exists only in memory. */
export function StorageErrorNotifier() {
  const { showToast } = useToast();
  useEffect(() => addWriteErrorListener(() => showToast({ message: MESSAGE })), [showToast]);
  return null;
}
