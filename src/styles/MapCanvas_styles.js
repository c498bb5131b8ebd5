import { themedMapStyles } from '../theme/useMapTheme.js';
import { LABEL_METRICS } from '../domain/map/labels.js';

const sized = (kind) => ({
  fontSize: LABEL_METRICS[kind].size,
  lineHeight: LABEL_METRICS[kind].line,
});

export const useStyles = themedMapStyles((map) => ({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  label: { position: 'absolute', color: map.townName },
  place: { ...sized('place'), color: map.district, fontWeight: '600' },
  state: {
    ...sized('state'),
    color: map.stateName,
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  city: { ...sized('city'), fontFamily: 'LiterataSemiBold' },
  town: { ...sized('town'), fontFamily: 'Literata' },
}));
