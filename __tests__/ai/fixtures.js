import { PROVIDERS } from '../../src/data/providers.js';
import { createAiClient } from '../../src/services/ai/AiClient.js';
import { VALID_KEYS } from '../standIns/providers.js';

export const PHOTO = { mediaType: 'image/png', base64: 'b2xk', title: 'East front', date: '1936' };
export const FRAME = { mediaType: 'image/jpeg', base64: 'bm93' };
export const LISTS = { gone: ['The porch.'], survives: ['The cupola.'], lookFor: ['Bolt holes.'] };

export const PLACE = {
  id: '70000001',
  refNumber: '70000001',
  name: 'Alder Mill',
  kind: 'building',
  address: '12 Race Street',
  city: 'Troy',
  state: 'New York',
  listedDate: '1970-05-01',
  isLandmark: false,
  lat: 42.7284,
  lon: -73.6918,
};

export const clientOf = (provider, overrides) =>
  createAiClient({
    provider,
    key: VALID_KEYS[provider],
    model: PROVIDERS[provider].defaultModel,
    ...overrides,
  });
