import { readSetting, writeSetting } from '../storage/settings.js';

const SETTING = 'recentPlaces';
const MOST_RECENT = 5;

/** The reference numbers of the places last opened, latest first. */
export const readRecentPlaces = async () => (await readSetting(SETTING)) ?? [];

export async function rememberPlace(refNumber) {
  const others = (await readRecentPlaces()).filter((each) => each !== refNumber);
  await writeSetting(SETTING, [refNumber, ...others].slice(0, MOST_RECENT));
}

export const forgetRecentPlaces = () => writeSetting(SETTING, []);
