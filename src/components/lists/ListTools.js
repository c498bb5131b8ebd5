import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { hasPin } from '../../domain/lists/walkingOrder.js';
import { packIdOf } from '../../domain/offline/packs.js';
import { useStyles } from '../../styles/Lists_styles.js';
import Chip from '../common/Chip.js';
import OfflineButton from '../offline/OfflineButton.js';
import { placeShape } from '../place/placeShape.js';
import ExportButton from './ExportButton.js';
import { listShape, stopShape } from './listShapes.js';
import WalkSheet from './WalkSheet.js';

const toExported = ({ place, placeId, placeName, locality }) =>
  place ?? { refNumber: placeId, name: placeName, locality };

/** What stands above a list's stops. */
export default function ListTools({ list, stops, places, changes, onEdit }) {
  const styles = useStyles();
  const [isOrdering, setIsOrdering] = useState(false);
  const pinned = places.filter(hasPin);
  return (
    <View style={styles.tools}>
      {pinned.length > 1 && (
        <Chip
          label="Walking order"
          icon="walk-outline"
          onPress={() => setIsOrdering(true)}
          testID="walking-order"
        />
      )}
      <Chip label="Edit" icon="swap-vertical" onPress={onEdit} testID="edit-stops" />
      {places.length > 0 && <OfflineButton id={packIdOf(list)} title={list.name} places={places} />}
      <ExportButton title={list.name} getPlaces={() => stops.map(toExported)} />
      {isOrdering && (
        <WalkSheet first={pinned[0]} changes={changes} onClose={() => setIsOrdering(false)} />
      )}
    </View>
  );
}

ListTools.propTypes = {
  list: listShape.isRequired,
  stops: PropTypes.arrayOf(stopShape).isRequired,
  places: PropTypes.arrayOf(placeShape).isRequired,
  changes: PropTypes.object.isRequired,
  onEdit: PropTypes.func.isRequired,
};
