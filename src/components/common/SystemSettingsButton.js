import { useLinks } from '../../hooks/common/useLinks.js';
import Button from './Button.js';

/** The way to undo a refused permission. */
export default function SystemSettingsButton() {
  const { openSystemSettings } = useLinks();
  return (
    <Button
      label="Open system settings"
      icon="open-outline"
      onPress={() => openSystemSettings()}
      testID="open-system-settings"
    />
  );
}
