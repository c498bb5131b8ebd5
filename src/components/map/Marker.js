import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { KINDS } from '../../data/kinds.js';
import { ICON_SIZES, useStyles } from '../../styles/Marker_styles.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { clusterSize, describeCluster, describePin, shortCount } from '../../domain/map/markers.js';
import Tappable from '../common/Tappable.js';

// A map's symbols keep their size with large text; "List this area" is the way that grows.
const FIXED_SIZE = { allowFontScaling: false };

function Bubble({ count, isChosen }) {
  const styles = useStyles();
  const size = clusterSize(count);
  return (
    <View
      style={[
        styles.disc,
        styles.cluster,
        isChosen && styles.ringed,
        { width: size, height: size },
      ]}
      testID={isChosen ? 'map-chosen-cluster' : undefined}
    >
      <Text style={styles.count} {...FIXED_SIZE}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

Bubble.propTypes = { count: PropTypes.number.isRequired, isChosen: PropTypes.bool };

/** A disc with its kind's icon; a landmark's is gold and carries a star. */
export function Pin({ kind, isLandmark, isChosen }) {
  const styles = useStyles();
  const colors = useMapColors();
  const restingColor = isLandmark ? colors.onLandmarkPin : colors.onPin;
  return (
    <View
      style={[
        styles.disc,
        styles.pin,
        isLandmark && styles.landmark,
        isChosen && [styles.chosen, styles.ringed],
      ]}
    >
      <Ionicons
        name={KINDS[kind].icon}
        size={isChosen ? ICON_SIZES.chosen : ICON_SIZES.pin}
        color={isChosen ? colors.onMarker : restingColor}
        aria-hidden
      />
      {isLandmark && (
        <View style={[styles.disc, styles.star]}>
          <Ionicons name="star" size={ICON_SIZES.star} color={colors.landmarkPin} aria-hidden />
        </View>
      )}
    </View>
  );
}

Pin.propTypes = {
  kind: PropTypes.string.isRequired,
  isLandmark: PropTypes.bool,
  isChosen: PropTypes.bool,
};

/** A cluster, if it has a `count`, or a pin. Props are plain values, so a pan redraws few markers. */
function Marker({ id, left, top, isOnScreen, isChosen, onPress, ...marker }) {
  const { count, refNumber, name, kind, isLandmark } = marker;
  const styles = useStyles();
  return (
    <Tappable
      aria-label={count ? describeCluster({ count }) : describePin({ name, kind, isLandmark })}
      aria-hidden={!isOnScreen}
      tabIndex={isOnScreen ? 0 : -1}
      style={[styles.spot, { left, top }]}
      onPress={() => onPress(id)}
      testID={count ? 'map-cluster' : `map-pin-${refNumber}`}
    >
      {count ? (
        <Bubble count={count} isChosen={isChosen} />
      ) : (
        <Pin kind={kind} isLandmark={isLandmark} />
      )}
    </Tappable>
  );
}

Marker.propTypes = {
  id: PropTypes.number.isRequired,
  left: PropTypes.number.isRequired,
  top: PropTypes.number.isRequired,
  isOnScreen: PropTypes.bool.isRequired,
  isChosen: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
  count: PropTypes.number,
  refNumber: PropTypes.string,
  name: PropTypes.string,
  kind: PropTypes.string,
  isLandmark: PropTypes.bool,
};

export default memo(Marker);
