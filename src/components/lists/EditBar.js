import PropTypes from 'prop-types';
import { View } from 'react-native';
import { FOOT_TEXT, useStyles } from '../../styles/Lists_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { stopShape } from './listShapes.js';

const BAR_TEXT = { ...FOOT_TEXT, numberOfLines: 1 };

const MOVES = [
  { name: 'First', icon: 'play-skip-back', label: 'Move first', steps: -Infinity },
  { name: 'Up', icon: 'arrow-up', label: 'Move up', steps: -1 },
  { name: 'Down', icon: 'arrow-down', label: 'Move down', steps: 1 },
  { name: 'Last', icon: 'play-skip-forward', label: 'Move last', steps: Infinity },
];

function BarButton({ name, icon, label, color = 'accent', ...rest }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={styles.barButton}
      testID={`stop-${name.toLowerCase()}`}
      {...rest}
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} {...BAR_TEXT}>
        {name}
      </AppText>
    </Tappable>
  );
}

BarButton.propTypes = {
  name: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  color: PropTypes.string,
};

/** Moves or removes the chosen stop. The buttons stay put, so that a tap can be repeated. */
export default function EditBar({ stop, count, changes }) {
  const styles = useStyles();
  const canMove = (steps) => stop && stop.number !== (steps < 0 ? 1 : count);
  return (
    <View style={styles.footContent}>
      <AppText variant="label" aria-live="polite" testID="chosen-stop" {...BAR_TEXT}>
        {stop ? `Stop ${stop.number} of ${count}: ${stop.placeName}` : 'Tap a stop to choose it'}
      </AppText>
      <View style={styles.barButtons}>
        {MOVES.map(({ steps, ...move }) => (
          <BarButton
            key={move.name}
            repeats
            disabled={!canMove(steps)}
            onPress={() => changes.move(stop, steps)}
            {...move}
          />
        ))}
        <BarButton
          name="Remove"
          icon="trash-outline"
          label="Remove from the list"
          color="danger"
          disabled={!stop}
          onPress={() => changes.remove(stop)}
        />
      </View>
    </View>
  );
}

EditBar.propTypes = {
  stop: stopShape,
  count: PropTypes.number.isRequired,
  changes: PropTypes.object.isRequired,
};
