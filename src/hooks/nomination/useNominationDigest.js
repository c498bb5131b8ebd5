import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { readDigest } from '../../services/archives/nominations/savedNominations.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';

export const digestKey = ({ refNumber }) => [QUERY_ROOTS.nomination, refNumber, 'digest'];

/**
 * `{ status, opening, isSaved }` of a place's nomination: null if it was never fetched, and
 * undefined until that is known. It is read each time the screen comes into view, with no request.
 */
export function useNominationDigest(place) {
  const { data, isError } = useQuery({
    queryKey: digestKey(place),
    async queryFn({ client, queryKey }) {
      const stored = await readDigest(place);
      // What a full disk could not take is still known until the app closes.
      const known = client.getQueryData(queryKey);
      return stored ?? (known?.isSaved === false ? known : null);
    },
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return isError ? (data ?? null) : data;
}
