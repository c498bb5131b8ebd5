import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { cameraPermission, captureFrame } from '../../services/device/camera.js';
import { useOnReturn } from '../common/useOnReturn.js';

/**
 * The camera behind a LiveCamera. `status` is 'checking', 'unasked', 'denied', 'failed' or
 * 'granted'. Once `isReady`, `captureFrame()` resolves to `{ mediaType, base64 }`.
 */
export function useCamera() {
  const [status, setStatus] = useState('checking');
  const [view, setView] = useState(null);
  const [hasStarted, setHasStarted] = useState(false);

  const check = useCallback(({ ask = false } = {}) => {
    cameraPermission({ ask }).then(setStatus, () => setStatus('failed'));
  }, []);
  useFocusEffect(check);
  useOnReturn(check);

  const attach = useCallback((mountedView) => {
    setView(mountedView);
    if (!mountedView) setHasStarted(false);
  }, []);

  return {
    status,
    isReady: status === 'granted' && view !== null && hasStarted,
    start: () => check({ ask: true }),
    captureFrame: () => captureFrame(view),
    viewProps: {
      ref: attach,
      onCameraReady: () => setHasStarted(true),
      onMountError: () => setStatus('failed'),
    },
  };
}
