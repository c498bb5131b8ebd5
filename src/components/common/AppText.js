import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { lightColors } from '../../theme/colors.js';
import { growingAtMost, typography } from '../../theme/typography.js';
import { useColors } from '../../theme/useTheme.js';

export default function AppText({ variant = 'body', color = 'ink', style, ...textProps }) {
  const colors = useColors();
  const { maxFontSizeMultiplier: most } = textProps;
  const limit = most && growingAtMost(typography[variant], most);
  return (
    <Text style={[typography[variant], limit, { color: colors[color] }, style]} {...textProps} />
  );
}

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.oneOf(Object.keys(lightColors)),
  style: PropTypes.any,
};
