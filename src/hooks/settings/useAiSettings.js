import { useEffect } from 'react';
import { chooseModel, chooseProvider } from '../../services/settings/aiSettings.js';
import { refreshSettings, useSettingsStore } from '../../store/settingsStore.js';

/** `{ provider, model, keyPresent, lastKeyTest, storageError }`, or null while they are read. */
export function useAiSettings() {
  useEffect(() => void refreshSettings(), []);
  return useSettingsStore(({ settings }) => settings);
}

const CHOICES = { chooseModel, chooseProvider };

export const useAiChoices = () => CHOICES;
