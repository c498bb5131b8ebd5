import { useQuery } from '@tanstack/react-query';
import { keepOfflineCopy } from '../../services/device/offlineCopy';

/** On the web, has the browser keep the whole app. `data` is null where there is nothing to keep. */
export const useOfflineCopy = () =>
  useQuery({ queryKey: ['offlineCopy'], queryFn: keepOfflineCopy, gcTime: Infinity });
