import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Notice_styles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

/** A state inside a page that goes on working. Children are its actions. */
export default function Notice({ tone = 'info', icon, title, detail, children, testID }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.notice, styles[tone]]}
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
    >
      <Icon name={icon ?? ICONS[tone]} color={tone} />
      <View style={styles.body}>
        <View style={styles.words}>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

Notice.propTypes = {
  tone: PropTypes.oneOf(Object.keys(ICONS)),
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  children: PropTypes.node,
  testID: PropTypes.string,
};
