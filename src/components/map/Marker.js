import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useStyles } from '../../styles/Marker_styles.js';
import { clusterSize, describeCluster, describePin, shortCount } from '../../domain/map/markers.js';
import Tappable from '../common/Tappable.js';
import Pin from './Pin.js';

// A map's symbols keep their size with large text; "List this area" is the way that grows.
const FIXED_SIZE = { allowFontScaling: false };

/** Among the numbered stops of a list, a count reads "×2", so as not to be taken for one. */
function Bubble({ count, isAmongStops, isChosen }) {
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
        {isAmongStops && '×'}
        {shortCount(count)}
      </Text>
    </View>
  );
}

Bubble.propTypes = {
  count: PropTypes.number.isRequired,
  isAmongStops: PropTypes.bool,
  isChosen: PropTypes.bool,
};

/** A cluster, if it has a `count`, or a pin. Props are plain values, so a pan redraws few markers. */
function Marker({ id, left, top, isOnScreen, isChosen, onPress, ...marker }) {
  const { count, refNumber, name, ...look } = marker;
  const styles = useStyles();
  return (
    <Tappable
      aria-label={count ? describeCluster({ count }) : describePin({ name, ...look })}
      aria-hidden={!isOnScreen}
      tabIndex={isOnScreen ? 0 : -1}
      style={[styles.spot, { left, top }]}
      onPress={() => onPress(id)}
      testID={count ? 'map-cluster' : `map-pin-${refNumber}`}
    >
      {count ? <Bubble count={count} {...look} isChosen={isChosen} /> : <Pin {...look} />}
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
};

export default memo(Marker);
