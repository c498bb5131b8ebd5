import { useMemo, useState } from 'react';
import { runsHold } from '../../domain/map/runs.js';
import { findMapPoint } from '../../services/register/map/chosen.js';
import { useRegister } from '../common/useRegister.js';
import { usePlace } from '../place/usePlace.js';

const NOTHING = { refNumbers: [], road: null };

/**
 * What the map's card is about. A tap can land on several districts and a highway at once: the card
 * shows the first of `refNumbers` as `chosen`, and offers the `others` and the `road`.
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
    road: choice.road,
    setChoice: (changed) => setChoice({ ...NOTHING, ...changed }),
  };
}
