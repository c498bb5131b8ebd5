import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Passport_styles.js';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

const LABELS = {
  places: ['place visited', 'places visited'],
  styles: ['style met', 'styles met'],
  eras: ['era walked through', 'eras walked through'],
};

export default function Counters({ counts }) {
  const styles = useStyles();
  return (
    <Card style={styles.counters}>
      {Object.entries(LABELS).map(([name, [one, many]]) => {
        const count = formatCount(counts[name]);
        const label = counts[name] === 1 ? one : many;
        return (
          <View
            key={name}
            style={styles.counter}
            accessible
            role="group"
            aria-label={`${count} ${label}`}
          >
            <AppText variant="display" color="accent" testID={`count-${name}`}>
              {count}
            </AppText>
            <AppText variant="caption" color="muted" style={styles.centred}>
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

Counters.propTypes = { counts: PropTypes.objectOf(PropTypes.number).isRequired };
