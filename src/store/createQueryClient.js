import { QueryClient } from '@tanstack/react-query';

/** Local reads must run with no signal, and no request may ever repeat by itself. */
export function createQueryClient() {
  const runOnce = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      queries: { ...runOnce, staleTime: Infinity, refetchOnWindowFocus: false },
      mutations: runOnce,
    },
  });
}
