import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { SAVED } from '../../domain/lists/listEdits.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import Sheet from '../common/Sheet.js';
import ListNameForm from './ListNameForm.js';
import { listShape } from './listShapes.js';

/** The header button that renames or deletes a list. Saved can only be emptied. */
export default function ListMenu({ list, changes }) {
  const navigation = useNavigation();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);
  const isSaved = list.id === SAVED.id;
  function discard() {
    close();
    if (isSaved) changes.empty();
    else changes.deleteList(() => navigation.popTo('Lists'));
  }
  if (isSaved && list.stops.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={isSaved ? 'Empty this list' : 'Rename or delete this list'}
        color="onHeader"
        onPress={() => setShown('menu')}
        testID="list-menu"
      />
      {shown && (
        <Sheet title={shown === 'name' ? 'Rename list' : list.name} onClose={close}>
          {shown === 'name' ? (
            <ListNameForm list={list} onDone={close} />
          ) : (
            <>
              {!isSaved && (
                <Button
                  label="Rename"
                  variant="outlined"
                  onPress={() => setShown('name')}
                  testID="rename-list"
                />
              )}
              <Button
                label={isSaved ? 'Empty this list' : 'Delete list'}
                variant="danger"
                onPress={discard}
                testID="delete-list"
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

ListMenu.propTypes = { list: listShape.isRequired, changes: PropTypes.object.isRequired };
