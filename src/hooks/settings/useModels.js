import { useQuery } from '@tanstack/react-query';
import { listModels } from '../../services/ai/currentAiClient.js';

/** The provider's own list of models, fetched afresh each time that it is shown. */
export const useModels = (provider) =>
  useQuery({
    queryKey: ['models', provider],
    queryFn: ({ signal }) => listModels(provider, { signal }),
    gcTime: 0,
  });
