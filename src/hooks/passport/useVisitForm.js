import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { styleChoices } from '../../domain/passport/styleAndEra.js';
import { draftOf, readDraft } from '../../domain/passport/visitDraft.js';
import { usePlace } from '../place/usePlace.js';
import { useDeleteVisit, useEditVisit } from './usePassport.js';

/** A visit's form. It leaves its screen once saved or deleted, and otherwise holds on to edits. */
export function useVisitForm(visit) {
  const navigation = useNavigation();
  const place = usePlace(visit.placeId);
  const saving = useEditVisit(visit);
  const deleting = useDeleteVisit(visit);
  const [draft, setDraft] = useState(() => draftOf(visit));
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [heldExit, setHeldExit] = useState(null);

  const isDone = saving.isSuccess || deleting.isSuccess;
  const isEdited = JSON.stringify(draft) !== JSON.stringify(draftOf(visit));
  usePreventRemove(isEdited && !isDone, ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const { changes, problems, isValid } = readDraft(draft, visit);
  return {
    draft,
    day: changes.day,
    styleChoices: styleChoices(visit, place),
    // A date is wrong all the while it is being typed, so its problem waits for Save.
    problems: { ...problems, date: hasTriedToSave ? problems.date : undefined },
    change: (fields) => setDraft({ ...draft, ...fields }),
    save() {
      setHasTriedToSave(true);
      if (isValid) saving.mutate(changes);
    },
    isSaving: saving.isPending,
    remove: () => deleting.mutate(),
    error: saving.error ?? deleting.error,
    exit: heldExit && {
      allow: () => navigation.dispatch(heldExit),
      cancel: () => setHeldExit(null),
    },
  };
}
