import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { readAloud } from '../../services/device/speech.js';

/** Reads `text` aloud on `toggle`, until it ends, changes or its screen is left. */
export function useListen(text) {
  const [reading, setReading] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (reading?.text !== text) reading?.stop();
      return reading?.stop;
    }, [reading, text]),
  );

  function start() {
    const started = { ...readAloud(text), text };
    setReading(started);
    setHasFailed(false);
    started.finished
      .catch(() => setHasFailed(true))
      .finally(() => setReading((now) => (now === started ? null : now)));
  }
  return { isReading: reading !== null, hasFailed, toggle: reading?.stop ?? start };
}
