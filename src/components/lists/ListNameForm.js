import PropTypes from 'prop-types';
import { useListNameForm } from '../../hooks/lists/useListNameForm.js';
import Button from '../common/Button.js';
import TextField from '../common/TextField.js';
import UnsavedGuard from '../common/UnsavedGuard.js';
import { placeShape } from '../place/placeShape.js';
import { listShape } from './listShapes.js';

/** Renames `list`, or else makes a new one, with `place` in it if there is one. */
export default function ListNameForm({ list, place, onDone }) {
  const form = useListNameForm({ list, place, onDone });
  const question = { title: 'Discard this name?', detail: 'What you typed has not been saved.' };
  return (
    <UnsavedGuard isActive={form.isEdited} question={question}>
      <TextField
        label="Name of the list"
        placeholder="Saturday in Savannah"
        value={form.typed}
        error={form.problem}
        onChangeText={form.type}
        onSubmitEditing={form.save}
        enterKeyHint="done"
        autoFocus
        testID="list-name"
      />
      <Button
        label={list ? 'Rename' : 'Create list'}
        busy={form.isSaving}
        onPress={form.save}
        testID="save-list-name"
      />
    </UnsavedGuard>
  );
}

ListNameForm.propTypes = { list: listShape, place: placeShape, onDone: PropTypes.func.isRequired };
