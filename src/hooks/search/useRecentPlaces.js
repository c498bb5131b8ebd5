import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { findPlace } from '../../services/register/places.js';
import {
  forgetRecentPlaces,
  readRecentPlaces,
  rememberPlace,
} from '../../services/search/recentPlaces.js';
import { useRegister } from '../common/useRegister.js';

const QUERY = { queryKey: ['recentPlaces'], queryFn: readRecentPlaces };

/** Puts the place first among those that Search offers again. Failing to is not worth a message. */
export function useRememberOpened({ refNumber }) {
  const queryClient = useQueryClient();
  useEffect(() => {
    rememberPlace(refNumber).then(
      () => queryClient.invalidateQueries(QUERY),
      () => {},
    );
  }, [queryClient, refNumber]);
}

/** The places last opened that the register still lists, and a way to forget them. */
export function useRecentPlaces() {
  const register = useRegister();
  const { data, refetch } = useQuery(QUERY);
  const { mutate, error } = useMutation({ mutationFn: forgetRecentPlaces, onSuccess: refetch });
  const places = useMemo(
    () => (data ?? []).map((refNumber) => findPlace(register, refNumber)).filter(Boolean),
    [register, data],
  );
  return { places, forget: () => mutate(), hasFailed: Boolean(error) };
}
