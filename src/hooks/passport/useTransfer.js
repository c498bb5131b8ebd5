import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { restore } from '../../services/passport/restore.js';
import { exportPassport, importPassport } from '../../services/passport/transfer.js';
import { usePassportChange } from './usePassportChange.js';

export const useExportPassport = () => useMutation({ mutationFn: () => exportPassport() });
export const useImportPassport = () => usePassportChange(importPassport, { touchesLists: true });

/** Restores some of what an import left out or replaced, and remembers which. */
export function useRestoring() {
  const [restored, setRestored] = useState(() => new Set());
  async function restoreAndNote(losses) {
    await restore(losses);
    setRestored((earlier) => new Set([...earlier, ...losses]));
  }
  const { mutate, variables, isPending, error } = usePassportChange(restoreAndNote, {
    touchesLists: true,
  });
  return { restored, restore: mutate, attempted: variables, isPending, error };
}
