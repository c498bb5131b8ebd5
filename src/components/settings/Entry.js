import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Settings_styles.js';
import AppText from '../common/AppText.js';

/** A titled paragraph beneath a rule. */
export default function Entry({ title, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.entry, styles.ruled]}>
      <AppText variant="label" role="heading" aria-level={3}>
        {title}
      </AppText>
      <AppText color="muted">{children}</AppText>
    </View>
  );
}

Entry.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node.isRequired };
