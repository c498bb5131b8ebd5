import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const watchers = new Set();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
  online = isConnected !== false;
  watchers.forEach((notify) => notify());
});

export const isOnline = () => online;

export function watchConnection(notify) {
  watchers.add(notify);
  return () => watchers.delete(notify);
}
