import Slider from '@react-native-community/slider';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/OpacitySlider_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from '../common/AppText.js';

export default function OpacitySlider({ value, onChange }) {
  const [initialValue] = useState(value);
  const colors = useColors();
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="label">Now</AppText>
        <AppText variant="caption" color="muted" style={styles.value} testID="opacity-value">
          Photo at {value}%
        </AppText>
        <AppText variant="label">Then</AppText>
      </View>
      <Slider
        aria-label="Opacity of the old photo"
        aria-valuenow={value}
        minimumValue={0}
        maximumValue={100}
        step={1}
        tapToSeek
        // Feeding the value back makes the thumb stutter under the finger.
        value={initialValue}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
        testID="opacity-slider"
      />
    </View>
  );
}

OpacitySlider.propTypes = {
  value: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};
