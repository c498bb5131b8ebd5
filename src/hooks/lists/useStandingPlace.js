import { useMutation } from '@tanstack/react-query';
import { usePositionStore } from '../../store/positionStore.js';

async function locate() {
  const position = await usePositionStore.getState().locate({ ask: true });
  if (position) return position;
  const isDenied = usePositionStore.getState().status === 'denied';
  throw Object.assign(new Error('There is no position.'), { isDenied });
}

/** Asks where the user stands. `onFound` is not called if the asker has been closed by then. */
export function useStandingPlace(onFound) {
  const { mutate, isPending, error } = useMutation({ mutationFn: locate, gcTime: 0 });
  return {
    ask: () => mutate(undefined, { onSuccess: (position) => onFound(position) }),
    isAsking: isPending,
    failure: error && (error.isDenied ? 'denied' : 'failed'),
  };
}
