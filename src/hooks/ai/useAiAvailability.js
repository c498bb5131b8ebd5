import { useAiSettings } from '../settings/useAiSettings.js';
import { useIsOnline } from '../common/useIsOnline.js';

/** Whether an AI action can start: 'loading', 'noKey', 'offline' or 'ready'. */
export function useAiAvailability() {
  const settings = useAiSettings();
  const isOnline = useIsOnline();
  if (!settings) return 'loading';
  if (!settings.keyPresent) return 'noKey';
  return isOnline ? 'ready' : 'offline';
}
