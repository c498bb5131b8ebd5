import { useSyncExternalStore } from 'react';
import { isOnline, watchConnection } from '../../services/device/connection.js';

export const useIsOnline = () => useSyncExternalStore(watchConnection, isOnline);
