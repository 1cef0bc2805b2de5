import type { ShortcutKind } from '../stores/savedLocationsStore';
import type { IconName } from '../ui';

export const SHORTCUTS: Record<ShortcutKind, { label: string; icon: IconName }> = {
  home: { label: 'Home', icon: 'home' },
  work: { label: 'Work', icon: 'briefcase' },
};
