import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { legOf } from '../../domain/lists/listText.js';
import { useSaving } from '../../hooks/lists/useSaving.js';
import { useStyles } from '../../styles/Lists_styles.js';
import EmptyState from '../common/EmptyState.js';
import List from '../common/List';
import EditBar from './EditBar.js';
import { stopShape } from './listShapes.js';
import Outcome from './Outcome.js';
import SaveSheet from './SaveSheet.js';
import StopChoice from './StopChoice.js';
import StopRow from './StopRow.js';

// By position, so that a new order changes the rows' words and does not build them all again.
const keyOf = ({ number }) => String(number);

/** A list's stops, to read or to edit, above what the last change did. */
export default function Stops({ stops, tools, isEditing, changes }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [chosenId, setChosenId] = useState(null);
  // The sheet is held here, since a row goes as soon as its place is taken out of this list.
  const [savedPlace, setSavedPlace] = useState(null);
  const saving = useSaving(savedPlace);
  function closeSheet() {
    setSavedPlace(null);
    saving.forgetError();
    changes.dismiss();
  }

  const renderChoice = ({ item: { placeId, placeName, place, number } }) => (
    <StopChoice
      placeId={placeId}
      title={`${number}. ${place?.name ?? placeName}`}
      isChosen={placeId === chosenId}
      onChoose={setChosenId}
    />
  );
  const renderStop = ({ item, index }) => (
    <StopRow {...item} leg={legOf(item, stops[index - 1])} onChooseLists={setSavedPlace} />
  );

  return (
    <>
      <List
        key={String(isEditing)}
        data={stops}
        keyExtractor={keyOf}
        renderItem={isEditing ? renderChoice : renderStop}
        ListHeaderComponent={stops.length > 0 && !isEditing ? tools : null}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title="No places in this list yet"
            detail="Tap the bookmark beside any place to save it, and again to choose its lists."
          />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        testID="stop-list"
      />
      {(changes.outcome || isEditing) && (
        <View style={[styles.foot, { paddingBottom: insets.bottom }]}>
          {changes.outcome && <Outcome changes={changes} />}
          {isEditing && (
            <EditBar
              stop={stops.find(({ placeId }) => placeId === chosenId)}
              count={stops.length}
              changes={changes}
            />
          )}
        </View>
      )}
      {savedPlace && <SaveSheet place={savedPlace} saving={saving} onClose={closeSheet} />}
    </>
  );
}

Stops.propTypes = {
  stops: PropTypes.arrayOf(stopShape).isRequired,
  tools: PropTypes.element.isRequired,
  isEditing: PropTypes.bool.isRequired,
  changes: PropTypes.object.isRequired,
};
