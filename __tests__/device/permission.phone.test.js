import { Platform } from 'react-native';
import { permissionReader } from '../../src/services/device/permission.js';

test("Android's lapsed one-time grant can be asked for again, and a refusal then holds", async () => {
  const refusal = async () => ({ status: 'denied', canAskAgain: true });
  const permission = permissionReader({ read: refusal, request: refusal });

  expect(await permission({ ask: false })).toBe(Platform.OS === 'android' ? 'unasked' : 'denied');
  expect(await permission({ ask: true })).toBe('denied');
  expect(await permission({ ask: false })).toBe('denied');
});
