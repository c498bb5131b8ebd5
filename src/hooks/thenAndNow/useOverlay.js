import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { UNMOVED } from '../../domain/photos/framing.js';
import { pickPhoto } from '../../services/thenAndNow/ownPhotos.js';
import { useFraming } from '../photos/useFraming.js';
import { useFullPhoto, usePhotos } from '../photos/usePhotos.js';
import { usePhotoById } from './useComparisons.js';

const BOUNDS = { minScale: 0.3, maxScale: 5, overhang: 1 };
const FIRST_OPACITY = 60;

const framingOf = ({ scale, offsetX, offsetY }) => ({ scale, x: offsetX, y: offsetY });

/**
 * The old photo over the camera, with its framing and opacity. It starts as it was in the `earlier`
 * comparison, if there is one; else on the photo that the link names, or the first.
 */
export function useOverlay(place, { linkedId, earlier }) {
  const search = usePhotos(place);
  const [start] = useState(earlier);
  const [chosen, setChosen] = useState(null);
  const [opacity, setOpacity] = useState(start?.opacity ?? FIRST_OPACITY);
  const framing = useFraming(BOUNDS, start ? framingOf(start) : UNMOVED);

  const named = usePhotoById(place, start?.photoId ?? linkedId);
  // Another photo must not take on the alignment of one that is gone.
  const photo = chosen ?? named ?? (start ? undefined : search.photos?.[0]);
  const libraryFile = useFullPhoto(photo);

  function choose(next) {
    if (!next || next.id === photo?.id) return;
    setChosen(next);
    framing.reset();
  }
  const picking = useMutation({ mutationFn: pickPhoto, onSuccess: choose, gcTime: 0 });

  return {
    search,
    photo,
    file: photo?.uri ? { uri: photo.uri } : libraryFile,
    framing,
    opacity,
    setOpacity,
    choose,
    pick: () => picking.mutate(),
    pickError: picking.error,
  };
}
