import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { placesFile } from '../../domain/lists/exportFormats.js';
import { hasPin } from '../../domain/lists/walkingOrder.js';
import { shareFile } from '../../services/device/userFiles';
import { placesByNumber } from '../../services/lists/listedPlaces.js';
import { useRegister } from '../common/useRegister.js';

/** The counts of what an export would hold, and `sharing`, a mutation that takes the format. */
export function useExportPlaces(title, getPlaces) {
  const register = useRegister();
  const [places] = useState(getPlaces);
  function share(format) {
    // A row's summary has no address.
    const known = placesByNumber(
      register,
      places.map(({ refNumber }) => refNumber),
    );
    const whole = places.map((place) => known.get(place.refNumber) ?? place);
    return shareFile(placesFile(format, title, whole));
  }
  const sharing = useMutation({ mutationFn: share, gcTime: 0 });
  return { count: places.length, pinCount: places.filter(hasPin).length, sharing };
}
