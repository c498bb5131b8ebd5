import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { listModels, replaceKeyIfAccepted } from '../../services/ai/currentAiClient.js';
import { removeKey, saveKey } from '../../services/settings/aiSettings.js';

/**
 * The key field and its buttons. What is typed, and what came of it, belongs to the provider that
 * was chosen at the time, so switching provider neither loses a key nor hands it to another.
 */
export function useKeyForm({ provider, keyPresent, lastKeyTest }) {
  const [fields, setFields] = useState({});
  const { typed = '', error } = fields[provider] ?? {};
  const setField = (field) => setFields((all) => ({ ...all, [provider]: field }));

  const testing = useMutation({
    mutationFn: ({ tested, newKey }) =>
      newKey ? replaceKeyIfAccepted(tested, newKey) : listModels(tested),
    gcTime: 0,
  });
  // Providers show a key only once, so one that may work is not given up for one that may not.
  const tryReplacing = () =>
    testing.mutate({ tested: provider, newKey: typed }, { onSuccess: () => setField({}) });

  async function changeKey(change) {
    testing.reset();
    setField({ typed, isSaving: true });
    try {
      await change();
      setField({});
      return true;
    } catch ({ message }) {
      setField({ typed, error: message });
      return false;
    }
  }
  const saveUntested = () => changeKey(() => saveKey(provider, typed));

  return {
    typed,
    error,
    hasUnsavedKey: Object.values(fields).some((field) => field.typed?.trim() && !field.isSaving),
    type(text) {
      if (testing.isError) testing.reset();
      setField({ typed: text });
    },
    save: () => (typed && lastKeyTest === 'ok' ? tryReplacing() : saveUntested()),
    remove: () => changeKey(() => removeKey(provider)),
    async test() {
      if (typed && keyPresent && lastKeyTest !== 'invalid') tryReplacing();
      else if (!typed || (await saveUntested())) testing.mutate({ tested: provider });
    },
    /** This provider's test: `{ isPending, error, models, wasOfNewKey }`. */
    testing:
      testing.variables?.tested === provider
        ? {
            isPending: testing.isPending,
            error: testing.error,
            models: testing.data,
            wasOfNewKey: Boolean(testing.variables.newKey),
          }
        : {},
  };
}
