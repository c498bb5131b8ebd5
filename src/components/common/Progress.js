import PropTypes from 'prop-types';
import { ActivityIndicator, View } from 'react-native';
import { useStyles } from '../../styles/Progress_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from './AppText.js';
import Button from './Button.js';

/** Work under way, by name; with a bar where `fraction` (0 to 1) is known. */
export default function Progress({ label, fraction, onCancel, testID }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.progress} testID={testID}>
      <View style={styles.row}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText color="muted" role="status" aria-live="polite" style={styles.label}>
          {label}
        </AppText>
        {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
      </View>
      {Number.isFinite(fraction) && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${Math.round(fraction * 100)}%` }]} />
        </View>
      )}
    </View>
  );
}

Progress.propTypes = {
  label: PropTypes.string.isRequired,
  fraction: PropTypes.number,
  onCancel: PropTypes.func,
  testID: PropTypes.string,
};
