import { View } from 'react-native';
import { useAboutRegister } from '../../hooks/settings/useAboutRegister.js';
import { styles } from '../../styles/RegisterNotice_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** Says so when this build carries anything but the Park Service's own register. */
export default function RegisterNotice() {
  const { official, sample } = useAboutRegister();
  if (official) return null;
  return (
    <View style={styles.notice} testID="register-notice">
      <Icon name="information-circle-outline" size="small" color="muted" />
      <AppText variant="caption" color="muted" style={styles.text}>
        {sample
          ? 'A small sample, not the whole register.'
          : 'An unofficial copy: some listings are missing.'}
      </AppText>
    </View>
  );
}
