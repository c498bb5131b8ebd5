import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import { useStyles } from '../../styles/Button_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outlined: 'accent',
  plain: 'accent',
  danger: 'danger',
};

export default function Button({
  label,
  icon,
  variant = 'filled',
  busy,
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(CONTENT_COLORS)),
  busy: PropTypes.bool,
  disabled: PropTypes.bool,
  style: PropTypes.any,
};
