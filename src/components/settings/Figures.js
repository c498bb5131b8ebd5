import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Settings_styles.js';
import AppText from '../common/AppText.js';

/** A short table of `{ label: value }`. */
export default function Figures({ figures, testID }) {
  const styles = useStyles();
  return (
    <View style={styles.figures} testID={testID}>
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} style={styles.figure} accessible>
          <AppText color="muted" style={styles.figureText}>
            {label}
          </AppText>
          <AppText variant="label" style={styles.figureText}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

Figures.propTypes = {
  figures: PropTypes.objectOf(PropTypes.string).isRequired,
  testID: PropTypes.string,
};
