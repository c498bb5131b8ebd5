import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { KINDS } from '../../data/kinds.js';
import { ICON_SIZES, useStyles } from '../../styles/Marker_styles.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { useColors } from '../../theme/useTheme.js';

/**
 * A disc with its kind's icon, or its `number` on a list. A landmark's is gold and carries a star,
 * and a visited place's carries a tick. With no kind, it marks a bare position.
 */
export default function Pin({ kind, number, isLandmark, isVisited, isChosen }) {
  const styles = useStyles();
  const colors = useMapColors();
  const { card } = useColors();
  const restingColor = isLandmark ? colors.onLandmarkPin : colors.onPin;
  const color = isChosen ? colors.onMarker : restingColor;
  return (
    <View
      style={[
        styles.disc,
        styles.pin,
        isLandmark && styles.landmark,
        isChosen && [styles.chosen, styles.ringed],
      ]}
    >
      {number ? (
        <Text style={[styles.count, { color }]} allowFontScaling={false}>
          {number}
        </Text>
      ) : (
        <Ionicons
          name={kind ? KINDS[kind].icon : 'location'}
          size={isChosen ? ICON_SIZES.chosen : ICON_SIZES.pin}
          color={color}
          aria-hidden
        />
      )}
      {isLandmark && (
        <View style={[styles.disc, styles.star]}>
          <Ionicons name="star" size={ICON_SIZES.star} color={colors.landmarkPin} aria-hidden />
        </View>
      )}
      {isVisited && (
        <View style={[styles.disc, styles.tick]} testID="map-tick">
          <Ionicons name="checkmark-sharp" size={ICON_SIZES.tick} color={card} aria-hidden />
        </View>
      )}
    </View>
  );
}

Pin.propTypes = {
  kind: PropTypes.string,
  number: PropTypes.number,
  isLandmark: PropTypes.bool,
  isVisited: PropTypes.bool,
  isChosen: PropTypes.bool,
};
