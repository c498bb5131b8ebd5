import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePositionStore } from '../store/positionStore.js';

/** The user's position, refreshed when the screen comes into view if they have already allowed it. */
export function usePosition() {
  const { status, position, locate } = usePositionStore();
  useFocusEffect(
    useCallback(() => {
      locate();
    }, [locate]),
  );
  const requestPosition = useCallback(() => locate({ ask: true }), [locate]);
  return { status, position, requestPosition };
}
