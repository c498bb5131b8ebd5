import Constants from 'expo-constants';
import { useState } from 'react';
import { Platform } from 'react-native';
import { readSetting, writeSetting } from '../../services/storage/settings.js';
import { useMapStore } from '../../store/mapStore.js';
import { useIsOnline } from '../common/useIsOnline.js';

const NOTICE_SETTING = 'streetsNoticeAccepted';

/** Google's street map: offered only by a phone build with a Maps key, shown only with a signal. */
export function useStreets() {
  const { wantsStreets, setWantsStreets } = useMapStore();
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const isOffered = Platform.OS !== 'web' && Boolean(Constants.expoConfig?.extra?.hasMapsKey);

  // If the answer cannot be read or saved, the worst that happens is that the user is asked again.
  async function toggle() {
    if (wantsStreets) setWantsStreets(false);
    else if (await readSetting(NOTICE_SETTING).catch(() => false)) setWantsStreets(true);
    else setIsAsking(true);
  }

  async function accept() {
    setIsAsking(false);
    setWantsStreets(true);
    await writeSetting(NOTICE_SETTING, true).catch(() => {});
  }

  return {
    isOffered,
    isWanted: wantsStreets,
    isShown: isOffered && wantsStreets && isOnline,
    isAsking,
    toggle,
    accept,
    decline: () => setIsAsking(false),
  };
}
