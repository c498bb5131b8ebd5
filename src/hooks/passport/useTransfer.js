import { useMutation } from '@tanstack/react-query';
import { exportPassport, importPassport } from '../../services/passport/transfer.js';
import { usePassportChange } from './usePassportChange.js';

export const useExportPassport = () => useMutation({ mutationFn: () => exportPassport() });
export const useImportPassport = () => usePassportChange(importPassport, { touchesLists: true });
