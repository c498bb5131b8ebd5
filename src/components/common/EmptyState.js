import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/EmptyState_styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** What a page shows in place of its content. Children are what the user can do next. */
export default function EmptyState({ icon, title, detail, children, testID }) {
  return (
    <View style={styles.state} testID={testID}>
      <Icon name={icon} size="hero" />
      <AppText variant="title" role="heading" aria-level={2} aria-live="polite" style={styles.text}>
        {title}
      </AppText>
      {detail ? (
        <AppText color="muted" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  children: PropTypes.node,
  testID: PropTypes.string,
};
