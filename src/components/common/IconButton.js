import PropTypes from 'prop-types';
import { useStyles } from '../../styles/IconButton_styles.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** `floating` is the round, raised control that sits over a map or a camera view. */
export default function IconButton({ icon, label, color = 'accent', floating, ...rest }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, floating && styles.floating]} {...rest}>
      <Icon name={icon} size="large" color={color} />
    </Tappable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  color: PropTypes.string,
  floating: PropTypes.bool,
};
