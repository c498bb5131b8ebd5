import { border, radius, TOUCH_TARGET } from '../theme/sizes.js';
import { themedMapStyles } from '../theme/useMapTheme.js';
import { CHOSEN_PIN_SIZE, CHOSEN_RING, PIN_SIZE } from '../domain/map/markers.js';

export const ICON_SIZES = { pin: 14, chosen: 18, star: 9, tick: 12 };

const square = (side) => ({ width: side, height: side });

export const useStyles = themedMapStyles((map, colors) => ({
  // Centred on its `left` and `top`.
  spot: {
    ...square(TOUCH_TARGET),
    position: 'absolute',
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  still: { pointerEvents: 'none' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  cluster: {
    backgroundColor: map.marker,
    borderWidth: border.thick,
    borderColor: map.markerRim,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  count: { color: map.onMarker, fontSize: 13, fontWeight: '700' },
  pin: {
    ...square(PIN_SIZE),
    backgroundColor: map.pin,
    borderWidth: 1.5,
    borderColor: map.onPin,
  },
  landmark: { backgroundColor: map.landmarkPin, borderColor: map.onLandmarkPin },
  chosen: {
    ...square(CHOSEN_PIN_SIZE),
    backgroundColor: map.marker,
    borderWidth: border.thick,
    borderColor: map.markerRim,
  },
  ringed: { boxShadow: `0 0 0 ${CHOSEN_RING}px ${map.chosenRing}` },
  star: {
    ...square(14),
    position: 'absolute',
    top: -6,
    right: -6,
    backgroundColor: map.onLandmarkPin,
  },
  tick: {
    ...square(16),
    position: 'absolute',
    right: -7,
    bottom: -7,
    backgroundColor: colors.success,
  },
  userHalo: {
    ...square(TOUCH_TARGET),
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: map.user,
    opacity: 0.18,
  },
  user: { ...square(18), backgroundColor: map.user, borderWidth: 3, borderColor: map.markerRim },
}));
