import { create } from 'zustand';
import { readAiSettings, watchAiSettings } from '../services/settings/aiSettings.js';

/** The AI settings as screens show them, or null until they are read. Never the key itself. */
export const useSettingsStore = create(() => ({ settings: null }));

let latestReading = null;

export async function refreshSettings() {
  const reading = (latestReading = readAiSettings());
  const settings = await reading;
  if (reading === latestReading) useSettingsStore.setState({ settings });
}

watchAiSettings(refreshSettings);
