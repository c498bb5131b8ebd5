import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { styles } from '../../styles/Tappable_styles.js';

/** The base of every control: a role, a thumb-sized target, and a sign that it was pressed. */
export default function Tappable({ role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

Tappable.propTypes = { role: PropTypes.string, disabled: PropTypes.bool, style: PropTypes.any };
