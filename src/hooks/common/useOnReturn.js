import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls a stable function when the user comes back to this screen from outside the app. */
export function useOnReturn(onReturn) {
  useFocusEffect(
    useCallback(() => {
      const watch = AppState.addEventListener('change', (state) => {
        if (state === 'active') onReturn();
      });
      return () => watch.remove();
    }, [onReturn]),
  );
}
