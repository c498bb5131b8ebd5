import { useSyncExternalStore } from 'react';
import { hasLapsed } from '../../domain/ai/failures.js';
import { reconnectedAt, watchConnection } from '../../services/device/connection.js';
import { useAiSettings } from '../settings/useAiSettings.js';

/** A test of whether the cause of a failure has gone since. */
export function useHasLapsed() {
  const settings = useAiSettings();
  const cameBackAt = useSyncExternalStore(watchConnection, reconnectedAt);
  return (failure) =>
    Boolean(settings) && hasLapsed(failure, { ...settings, reconnectedAt: cameBackAt });
}
