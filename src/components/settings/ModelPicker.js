import { useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useStyles } from '../../styles/Settings_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import ModelSheet from './ModelSheet.js';
import { settingsShape } from './settingsShape.js';

export default function ModelPicker({ settings }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        style={[styles.row, styles.ruled]}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
        testID="choose-model"
      >
        <View style={styles.rowText}>
          <AppText variant="label">Model</AppText>
          <AppText color="muted">{settings.model}</AppText>
        </View>
        <Icon name="chevron-forward" size="small" color="outline" />
      </Tappable>
      {isOpen && <ModelSheet settings={settings} onClose={() => setIsOpen(false)} />}
    </>
  );
}

ModelPicker.propTypes = { settings: settingsShape.isRequired };
