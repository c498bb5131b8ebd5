import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { renamed } from '../../domain/lists/listEdits.js';
import { readListName } from '../../domain/lists/listNames.js';
import { useListsStore } from '../../store/listsStore.js';
import { useLists } from './useLists.js';

/** Renames `list`, or else makes a new one, with `place` in it if there is one. */
export function useListNameForm({ list, place, onDone }) {
  const { lists } = useLists();
  const [typed, setTyped] = useState(list?.name ?? '');
  const [problem, setProblem] = useState();
  const saving = useMutation({
    mutationFn(name) {
      const { create, edit } = useListsStore.getState();
      return list ? edit(list.id, (old, now) => renamed(old, name, now)) : create(name, place);
    },
    onError: (error) => setProblem(error.message),
    gcTime: 0,
  });
  return {
    typed,
    problem,
    isEdited: !['', list?.name].includes(typed.trim()),
    isSaving: saving.isPending,
    type(text) {
      setTyped(text);
      setProblem(undefined);
    },
    save() {
      const others = (lists ?? []).filter(({ id }) => id !== list?.id);
      const read = readListName(typed, others);
      setProblem(read.problem);
      if (!read.problem && !saving.isPending) saving.mutate(read.name, { onSuccess: onDone });
    },
  };
}
