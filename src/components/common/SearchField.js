import PropTypes from 'prop-types';
import { TextInput, View } from 'react-native';
import { useStyles } from '../../styles/SearchField_styles.js';
import { useColors } from '../../theme/useTheme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          color="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

SearchField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChangeText: PropTypes.func.isRequired,
};
