import { useRoute } from '@react-navigation/native';
import { usePlace } from '../../hooks/place/usePlace.js';
import NotFound from '../common/NotFound.js';

/** Gives a screen the `place` that its link names, or says that the register has no such place. */
export function withPlace(PlaceScreen) {
  return function ScreenWithPlace(screenProps) {
    const { refNumber } = useRoute().params;
    const place = usePlace(refNumber);
    if (!place) return <NotFound title={`No listed place has the number ${refNumber}`} />;
    return <PlaceScreen key={refNumber} place={place} {...screenProps} />;
  };
}
