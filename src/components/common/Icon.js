import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { lightColors } from '../../theme/colors.js';
import { iconSize } from '../../theme/sizes.js';
import { useColors } from '../../theme/useTheme.js';

/** Decoration only: the control or text beside it carries the label. */
export default function Icon({ name, size = 'medium', color = 'accent' }) {
  const colors = useColors();
  return <Ionicons name={name} size={iconSize[size]} color={colors[color]} aria-hidden />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.oneOf(Object.keys(iconSize)),
  color: PropTypes.oneOf(Object.keys(lightColors)),
};
