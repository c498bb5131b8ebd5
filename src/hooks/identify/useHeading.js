import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchHeading } from '../../services/device/heading';

/**
 * Where the camera points, watched while the screen shows. `degrees` is null until it is known.
 * Without a compass the user gives it through `setDegrees`.
 */
export function useHeading() {
  const [degrees, setDegrees] = useState(null);
  const [isCalibrated, setIsCalibrated] = useState(true);
  const [hasCompass, setHasCompass] = useState(true);

  useFocusEffect(
    useCallback(
      () =>
        watchHeading(
          (heading) => {
            setDegrees(heading.degrees);
            setIsCalibrated(heading.isCalibrated);
            setHasCompass(true);
          },
          () => {
            setDegrees((known) => known ?? 0);
            setIsCalibrated(true);
            setHasCompass(false);
          },
        ),
      [],
    ),
  );
  return { degrees, isCalibrated, hasCompass, setDegrees };
}
