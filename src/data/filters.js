/**
 * Filters shared by Browse, Search and the map. `kind` is a key of KINDS; `style` is a style's name.
 * `hiddenIds` holds the visited places' reference numbers while "Not visited" is on.
 */
export const NO_FILTERS = { landmarksOnly: false, kind: null, style: null, hiddenIds: null };
