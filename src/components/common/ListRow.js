import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/ListRow_styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A row that leads somewhere. Children are the lines beneath its title. */
export default function ListRow({ icon, title, value, children, ...rest }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.row} {...rest}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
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
      <Icon name="chevron-forward" size="small" color="outline" />
    </Tappable>
  );
}

ListRow.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.node.isRequired,
  value: PropTypes.string,
  children: PropTypes.node,
};
