import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { holds } from '../../domain/lists/listEdits.js';
import { useLists } from '../../hooks/lists/useLists.js';
import { useStyles } from '../../styles/Lists_styles.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';
import Tappable from '../common/Tappable.js';
import { placeShape } from '../place/placeShape.js';
import ListNameForm from './ListNameForm.js';
import { listShape } from './listShapes.js';

function ListChoice({ list, place, saving }) {
  const styles = useStyles();
  const isIn = holds(list, place.refNumber);
  return (
    <Tappable
      role="checkbox"
      aria-checked={isIn}
      style={styles.choice}
      onPress={() => (isIn ? saving.removeFrom(list.id) : saving.addTo(list.id))}
      testID={`list-choice-${list.id}`}
    >
      <Icon name={isIn ? 'checkbox' : 'square-outline'} size="large" />
      <AppText style={styles.fill}>{list.name}</AppText>
      <AppText variant="caption" color="muted">
        {countOf(list.stops.length, 'place')}
      </AppText>
    </Tappable>
  );
}

ListChoice.propTypes = {
  list: listShape.isRequired,
  place: placeShape.isRequired,
  saving: PropTypes.object.isRequired,
};

/** The lists that a place is in, and a way to start another. Each tick is stored at once. */
export default function SaveSheet({ place, saving, onClose }) {
  const { lists, error } = useLists();
  const [isNaming, setIsNaming] = useState(false);
  const failure = saving.error ?? error;
  return (
    <Sheet title={isNaming ? 'New list' : 'Save to a list'} onClose={onClose} testID="save-sheet">
      <AppText color="muted">{place.name}</AppText>
      {isNaming ? (
        <ListNameForm place={place} onDone={() => setIsNaming(false)} />
      ) : (
        <>
          {failure && (
            <Notice tone="danger" title="Your lists were not changed" detail={failure.message} />
          )}
          <View role="group" aria-label="Your lists">
            {lists?.map((list) => (
              <ListChoice key={list.id} list={list} place={place} saving={saving} />
            ))}
          </View>
          <Button
            label="New list"
            icon="add"
            variant="outlined"
            onPress={() => setIsNaming(true)}
            testID="new-list"
          />
          <Button label="Done" onPress={onClose} testID="save-done" />
        </>
      )}
    </Sheet>
  );
}

SaveSheet.propTypes = {
  place: placeShape.isRequired,
  saving: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
