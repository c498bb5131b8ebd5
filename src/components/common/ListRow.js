import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/ListRow_styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/**
 * A row that leads somewhere. Children are the lines beneath its title. An `action` is a button of
 * its own at the row's end, and `isTicked` turns the row's icon into a tick.
 */
export default function ListRow({ icon, isTicked, title, value, action, children, ...rest }) {
  const styles = useStyles();
  const link = (
    <Tappable style={[styles.link, action ? styles.besideAction : styles.row]} {...rest}>
      {icon && (
        <View style={[styles.icon, isTicked && styles.ticked]}>
          <Icon
            name={isTicked ? 'checkmark-circle' : icon}
            color={isTicked ? 'success' : 'accent'}
          />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="name">{title}</AppText>
          {children}
        </View>
        {value && (
          <AppText variant="caption" color="muted">
            {value}
          </AppText>
        )}
      </View>
      {!action && <Icon name="chevron-forward" size="small" color="outline" />}
    </Tappable>
  );
  if (!action) return link;
  return (
    <View style={[styles.row, styles.withAction]}>
      {link}
      {action}
    </View>
  );
}

ListRow.propTypes = {
  icon: PropTypes.string,
  isTicked: PropTypes.bool,
  title: PropTypes.node.isRequired,
  value: PropTypes.string,
  action: PropTypes.node,
  children: PropTypes.node,
};
