import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button.js';

export default function OpenSettingsButton(buttonProps) {
  const navigation = useNavigation();
  return (
    <Button
      label="Open Settings"
      variant="outlined"
      onPress={() => navigation.navigate('Settings')}
      {...buttonProps}
    />
  );
}
