import { Platform } from 'react-native';

/** Makes `({ ask }) => 'granted' | 'denied' | 'unasked'` from a module's two permission calls. */
export function permissionReader({ read, request }) {
  let hasAsked = false;
  return async function readPermission({ ask }) {
    hasAsked ||= ask;
    const { status, canAskAgain } = await (ask ? request() : read());
    // Android reports a lapsed "Only this time" as a refusal.
    const mayHaveLapsed =
      Platform.OS === 'android' && status === 'denied' && canAskAgain && !hasAsked;
    return status === 'undetermined' || mayHaveLapsed ? 'unasked' : status;
  };
}
