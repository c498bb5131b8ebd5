import { useMemo, useState } from 'react';
import { runsHold } from '../../domain/map/runs.js';
import { findMapPoint } from '../../services/register/map/chosen.js';
import { useRegister } from '../common/useRegister.js';
import { usePlace } from '../place/usePlace.js';

const NOTHING = { refNumbers: [], roads: [] };

/**
 * What the map's card is about. A tap can land on several districts and routes at once: the card
 * shows the first of `refNumbers` as `chosen`, and offers the `others` and the `roads`.
 */
export function useChoice(firstNumber, selection) {
  const register = useRegister();
  const [choice, setChoice] = useState(() => ({
    ...NOTHING,
    refNumbers: firstNumber ? [firstNumber] : [],
  }));
  const [refNumber = null, ...others] = choice.refNumbers;
  const point = useMemo(
    () => refNumber && findMapPoint(register, refNumber, selection),
    [register, refNumber, selection],
  );
  return {
    chosen: usePlace(refNumber),
    isLeftOut: point?.isSelected === false,
    holdsChosen: ({ runs }) => Boolean(point?.isSelected) && runsHold(runs, point.key),
    others,
    roads: choice.roads,
    setChoice: (changed) => setChoice({ ...NOTHING, ...changed }),
  };
}
