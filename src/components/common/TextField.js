import PropTypes from 'prop-types';
import { TextInput, View } from 'react-native';
import { useStyles } from '../../styles/TextField_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from './AppText.js';

export default function TextField({ label, hint, error, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[styles.input, error && styles.invalid]}
        {...inputProps}
      />
      {note && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  error: PropTypes.string,
};
