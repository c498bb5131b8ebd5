import { Platform } from 'react-native';
import { LABEL_METRICS } from '../domain/ground/labelSizes.js';
import { border } from '../theme/sizes.js';
import { themedMapStyles } from '../theme/useMapTheme.js';

const HALO = 2;
const SHIELD_RADIUS = 4;

/** A glow of the ground's own colour, which parts a name from the lines beneath it. */
const halo = (color) =>
  Platform.select({
    web: { textShadow: Array(3).fill(`0 0 ${HALO}px ${color}`).join() },
    // iOS draws no shadow at all unless it is given an offset.
    default: {
      textShadowColor: color,
      textShadowRadius: HALO,
      textShadowOffset: { width: 0, height: 0 },
    },
  });

const label = (kind, color, ground) => ({
  position: 'absolute',
  fontSize: LABEL_METRICS[kind].size,
  lineHeight: LABEL_METRICS[kind].line,
  color,
  ...(ground && halo(ground)),
});

export const useStyles = themedMapStyles((map) => ({
  place: { ...label('place', map.district, map.land), fontWeight: '600' },
  state: {
    ...label('state', map.stateName, map.land),
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  city: { ...label('city', map.townName, map.land), fontFamily: 'LiterataSemiBold' },
  town: { ...label('town', map.townName, map.land), fontFamily: 'Literata' },
  water: { ...label('water', map.waterName, map.water), fontStyle: 'italic' },
  street: label('street', map.streetName, map.street),
  route: {
    ...label('route', map.onShield),
    lineHeight: LABEL_METRICS.route.line - 2 * border.thin,
    fontWeight: '700',
    overflow: 'hidden',
    borderWidth: border.thin,
    borderRadius: SHIELD_RADIUS,
    borderColor: map.shieldRim,
    backgroundColor: map.shield,
  },
  interstateShield: {
    color: map.onInterstate,
    backgroundColor: map.interstate,
    borderColor: map.interstate,
  },
  nationalShield: { borderColor: map.onShield },
  stateShield: { borderRadius: LABEL_METRICS.route.line / 2, fontWeight: '600' },
}));
