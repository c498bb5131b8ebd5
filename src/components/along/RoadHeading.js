import PropTypes from 'prop-types';
import { View } from 'react-native';
import { ROUTE_66 } from '../../domain/along/roads.js';
import { styles } from '../../styles/ListHeading_styles.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import ListTools from '../browse/ListTools.js';
import Button from '../common/Button.js';

/** What stands above a road's places: Reverse, Export, and which way the list runs. */
export default function RoadHeading({ road, course, title, places, onReverse }) {
  const length = `about ${countOf(Math.max(road.miles, 1), 'mile')}`;
  const line = road.road === ROUTE_66 ? 'today’s highways through its towns' : 'the road';
  return (
    <View>
      <ListTools title={title} places={places}>
        <Button
          variant="plain"
          icon="swap-vertical"
          label="Reverse"
          onPress={onReverse}
          style={styles.button}
          testID="along-reverse"
        />
      </ListTools>
      <AppText
        variant="caption"
        color="muted"
        aria-live="polite"
        style={styles.note}
        testID="along-course"
      >
        {`${course ? `${course}, ${length}` : `The road runs ${length}`}. Places within 5 miles of ${line}, as the crow flies.`}
      </AppText>
      {road.guessedMiles > 0 && (
        <AppText variant="caption" color="muted" style={styles.note} testID="along-guess">
          {`For about ${countOf(road.guessedMiles, 'mile')} the atlas has to guess which way the road goes. Places there say “Route unsure”, and the map’s line is dotted.`}
        </AppText>
      )}
    </View>
  );
}

RoadHeading.propTypes = {
  road: PropTypes.shape({
    road: PropTypes.string.isRequired,
    miles: PropTypes.number.isRequired,
    guessedMiles: PropTypes.number.isRequired,
  }).isRequired,
  course: PropTypes.string,
  title: PropTypes.string.isRequired,
  places: PropTypes.array.isRequired,
  onReverse: PropTypes.func.isRequired,
};
