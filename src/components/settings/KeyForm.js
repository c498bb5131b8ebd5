import { useState } from 'react';
import { Platform } from 'react-native';
import { PROVIDERS } from '../../data/providers.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useKeyForm } from '../../hooks/settings/useKeyForm.js';
import { useLinks } from '../../hooks/common/useLinks.js';
import NeedsConnectionNotice from '../ai/NeedsConnectionNotice.js';
import Button from '../common/Button.js';
import ConfirmSheet from '../common/ConfirmSheet.js';
import TextField from '../common/TextField.js';
import Wrap from '../common/Wrap.js';
import KeyStatus from './KeyStatus.js';
import { settingsShape } from './settingsShape.js';
import UnsavedKeyGuard from './UnsavedKeyGuard.js';

const WHERE_KEPT = Platform.select({
  web: 'Kept only until this page is closed or reloaded',
  default: 'Kept in this device’s secure storage',
});

export default function KeyForm({ settings }) {
  const { provider, keyPresent } = settings;
  const { name, keyPage } = PROVIDERS[provider];
  const form = useKeyForm(settings);
  const isOnline = useIsOnline();
  const { openWebPage } = useLinks();
  const [isRemoving, setIsRemoving] = useState(false);
  const isTyping = form.typed !== '';

  function remove() {
    setIsRemoving(false);
    form.remove();
  }

  return (
    <>
      <TextField
        key={provider}
        label={`${name} API key`}
        hint={`${WHERE_KEPT}, and sent only to ${name}.`}
        error={form.error}
        placeholder={keyPresent ? '•••••••••••• Paste to replace' : 'Paste your key'}
        value={form.typed}
        onChangeText={form.type}
        onSubmitEditing={form.save}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        testID="key-field"
      />
      <Wrap>
        {(isTyping || !keyPresent) && (
          <Button label="Save key" onPress={form.save} testID="save-key" />
        )}
        {(isTyping || keyPresent) && (
          <Button
            label="Test key"
            variant={isTyping ? 'outlined' : 'filled'}
            busy={form.testing.isPending}
            disabled={!isOnline}
            onPress={form.test}
            testID="test-key"
          />
        )}
        {keyPresent && (
          <Button
            label="Remove key"
            variant="danger"
            onPress={() => setIsRemoving(true)}
            testID="remove-key"
          />
        )}
        {!keyPresent && !isTyping && (
          <Button
            label="Get a key"
            icon="open-outline"
            variant="plain"
            role="link"
            onPress={() => openWebPage(keyPage)}
            testID="get-key"
          />
        )}
      </Wrap>
      {keyPresent && <KeyStatus settings={settings} testing={form.testing} />}
      {keyPresent && !isOnline && (
        <NeedsConnectionNotice detail="The key can be tested, and a model chosen, once you are online." />
      )}
      {isRemoving && (
        <ConfirmSheet
          title={`Remove your ${name} key?`}
          detail="You will need to paste it again to use it here. Saved guides stay readable."
          confirmLabel="Remove key"
          destructive
          onConfirm={remove}
          onCancel={() => setIsRemoving(false)}
        />
      )}
      <UnsavedKeyGuard isActive={form.hasUnsavedKey} />
    </>
  );
}

KeyForm.propTypes = { settings: settingsShape.isRequired };
