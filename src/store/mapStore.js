import { create } from 'zustand';
import { ALL_LAYERS } from '../domain/map/settings.js';

/** What every map shows. Streets is off again at each start, so Google is never reached unasked. */
export const useMapStore = create((set) => ({
  layers: ALL_LAYERS,
  wantsStreets: false,
  toggleLayer: (name) => set(({ layers }) => ({ layers: { ...layers, [name]: !layers[name] } })),
  showAllLayers: () => set({ layers: ALL_LAYERS }),
  setWantsStreets: (wantsStreets) => set({ wantsStreets }),
}));
