import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const watchers = new Set();
let online = true;
let cameBackAt = 0;

NetInfo.addEventListener(({ isConnected }) => {
  if (!online && isConnected !== false) cameBackAt = Date.now();
  online = isConnected !== false;
  watchers.forEach((notify) => notify());
});

export const isOnline = () => online;

/** When the connection last came back, in milliseconds, or 0 if it has not been lost. */
export const reconnectedAt = () => cameBackAt;

export function watchConnection(notify) {
  watchers.add(notify);
  return () => watchers.delete(notify);
}
