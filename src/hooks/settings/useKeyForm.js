import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { listModels } from '../../services/ai/currentAiClient.js';
import { removeKey, saveKey } from '../../services/settings/aiSettings.js';

/**
 * The key field and its buttons. What is typed, and what came of it, belongs to the provider that
 * was chosen at the time, so switching provider neither loses a key nor hands it to another.
 */
export function useKeyForm(provider) {
  const [fields, setFields] = useState({});
  const { typed = '', error } = fields[provider] ?? {};
  const setField = (field) => setFields((all) => ({ ...all, [provider]: field }));

  const testing = useMutation({ mutationFn: (tested) => listModels(tested), gcTime: 0 });

  async function changeKey(change) {
    testing.reset();
    try {
      await change();
      setField({});
      return true;
    } catch ({ message }) {
      setField({ typed, error: message });
      return false;
    }
  }
  const save = () => changeKey(() => saveKey(provider, typed));

  return {
    typed,
    error,
    hasUnsavedKey: Object.values(fields).some((field) => field.typed?.trim()),
    type: (text) => setField({ typed: text }),
    save,
    remove: () => changeKey(() => removeKey(provider)),
    async test() {
      if (typed === '' || (await save())) testing.mutate(provider);
    },
    /** `{ isPending, error, data }` of this provider's test, where `data` is its models. */
    testing: testing.variables === provider ? testing : {},
  };
}
