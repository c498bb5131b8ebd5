export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 19;
/** Close enough that most places have a pin of their own. */
export const STREET_ZOOM = 16;

// Points beyond the screen that are drawn, to be dragged in. Markers cost more than land does.
export const MARKER_OVERSCAN = 110;
export const CANVAS_OVERSCAN = 200;

export const MAX_MARKERS = 200;
/** Clusters of this many places are counted for each filter when the register is built. */
export const TALLIED_FROM = 64;
export const MAX_DISTRICT_VERTICES = 5000;
/** A district is drawn from the zoom at which it is this many points across. */
export const SMALLEST_DISTRICT = 10;

export const ALL_LAYERS = { places: true, districts: true };

/** `[west, south, east, north]` of the 48 states and the District of Columbia. */
export const MAINLAND_BOUNDS = [-124.8, 24.5, -66.9, 49.4];
export const OUTLYING_REGIONS = ['AK', 'HI', 'PR', 'VI', 'GU', 'MP', 'AS', 'UM'];
