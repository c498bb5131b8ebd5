import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickPhoto } from '../../services/thenAndNow/pickPhoto.js';
import { useFullPhoto, usePhotos } from '../photos/usePhotos.js';

/** The photo for Then & Now: the one chosen, else the one that the link names, else the first. */
export function useOldPhoto(place, linkedId, onChange) {
  const search = usePhotos(place);
  const [chosen, setChosen] = useState(null);
  const photo = chosen ?? search.photos?.find(({ id }) => id === linkedId) ?? search.photos?.[0];
  const libraryFile = useFullPhoto(photo);

  function choose(next) {
    if (!next || next === photo) return;
    setChosen(next);
    onChange();
  }
  const picking = useMutation({ mutationFn: pickPhoto, onSuccess: choose, gcTime: 0 });

  return {
    search,
    photo,
    file: photo?.uri ? { uri: photo.uri } : libraryFile,
    choose,
    pick: () => picking.mutate(),
    pickError: picking.error,
  };
}
