import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/PlaceAddress_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import { placeShape } from './placeShape.js';

function Line({ icon, ...textProps }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="muted" />
      <AppText color="muted" selectable style={styles.text} {...textProps} />
    </View>
  );
}

Line.propTypes = { icon: PropTypes.string.isRequired };

/** Which listing this is and where: its address, and what tells it from others of its name. */
export default function PlaceAddress({ place: { address, distinction } }) {
  const tellsMore = distinction && distinction !== address;
  if (!address && !tellsMore) return null;
  return (
    <View style={styles.lines}>
      {address && (
        <Line icon="location-outline" numberOfLines={2} testID="place-address">
          {address}
        </Line>
      )}
      {tellsMore && (
        <Line icon="pricetag-outline" testID="place-distinction">
          {distinction}
        </Line>
      )}
    </View>
  );
}

PlaceAddress.propTypes = { place: placeShape.isRequired };
