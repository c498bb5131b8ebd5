import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { rememberTap } from '../../store/lastTapStore.js';
import { styles } from '../../styles/Tappable_styles.js';

/**
 * The base of every control: a role, a thumb-sized target, and a sign that it was pressed. A double
 * tap counts once, unless the control is one that `repeats`, such as zoom.
 */
export default function Tappable({
  role = 'button',
  disabled = false,
  repeats = false,
  onPress,
  style,
  ...pressableProps
}) {
  function press(event) {
    if (!repeats) rememberTap(event?.nativeEvent);
    return onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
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

Tappable.propTypes = {
  role: PropTypes.string,
  disabled: PropTypes.bool,
  repeats: PropTypes.bool,
  onPress: PropTypes.func,
  style: PropTypes.any,
};
