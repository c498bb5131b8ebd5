/** Filters shared by Browse, Search and the map. `kind` is a key of KINDS; `style` is a style's name. */
export const NO_FILTERS = { landmarksOnly: false, kind: null, style: null };
