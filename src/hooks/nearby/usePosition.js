import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePositionStore } from '../../store/positionStore.js';
import { useOnReturn } from '../common/useOnReturn.js';

/**
 * The user's position, if they have already allowed it. It is refreshed whenever the screen comes
 * into view, and with `follows`, for as long as the screen stays there.
 */
export function usePosition({ follows = false } = {}) {
  const { status, position, locate, follow } = usePositionStore();
  const isFollowing = follows && status !== 'unasked' && status !== 'denied';
  useFocusEffect(useCallback(() => void locate(), [locate]));
  useOnReturn(locate);
  useFocusEffect(useCallback(() => (isFollowing ? follow() : undefined), [isFollowing, follow]));
  const requestPosition = useCallback(() => locate({ ask: true }), [locate]);
  return { status, position, requestPosition };
}
