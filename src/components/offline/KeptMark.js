import PropTypes from 'prop-types';
import { View } from 'react-native';
import { keptText } from '../../domain/offline/contents.js';
import { useKept } from '../../hooks/offline/useKept.js';
import { styles } from '../../styles/Offline_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** The line in a place's row that says what of it is on the phone. */
export default function KeptMark({ refNumber }) {
  const text = useKept(({ places }) => keptText(places[refNumber]));
  if (!text) return null;
  return (
    <View style={styles.mark} testID="kept-mark">
      <Icon name="cloud-done-outline" size="small" color="success" />
      <AppText variant="caption" color="success" style={styles.text}>
        {text} offline
      </AppText>
    </View>
  );
}

KeptMark.propTypes = { refNumber: PropTypes.string.isRequired };
