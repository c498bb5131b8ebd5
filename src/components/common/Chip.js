import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Chip_styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const SELECTED_STATE = { checkbox: 'aria-checked', radio: 'aria-checked', tab: 'aria-selected' };

/** A small pill inside a full-sized target. Its `role` decides how `selected` is announced. */
export default function Chip({ label, icon, selected = false, role = 'button', ...rest }) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'accent';
  const state = role in SELECTED_STATE ? { [SELECTED_STATE[role]]: selected } : null;
  return (
    <Tappable role={role} style={styles.target} {...state} {...rest}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={label ? 'small' : 'medium'} color={color} />}
        {label && (
          <AppText variant="label" color={color} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

Chip.propTypes = {
  label: PropTypes.string,
  icon: PropTypes.string,
  selected: PropTypes.bool,
  role: PropTypes.string,
};
