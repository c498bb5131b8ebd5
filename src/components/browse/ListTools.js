import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/ListHeading_styles.js';
import ExportButton from '../lists/ExportButton.js';

/** The line above a list of places: its own control, then any `actions`, and Export. */
export default function ListTools({ title, places, actions, children }) {
  return (
    <View style={styles.tools}>
      {children}
      <View style={styles.actions}>
        {actions}
        <ExportButton title={title} getPlaces={() => places} />
      </View>
    </View>
  );
}

ListTools.propTypes = {
  title: PropTypes.string.isRequired,
  places: PropTypes.array.isRequired,
  actions: PropTypes.node,
  children: PropTypes.node,
};
