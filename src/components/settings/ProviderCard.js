import { PROVIDER_IDS, PROVIDERS } from '../../data/providers.js';
import { useAiChoices } from '../../hooks/settings/useAiSettings.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Wrap from '../common/Wrap.js';
import KeyForm from './KeyForm.js';
import ModelPicker from './ModelPicker.js';
import { settingsShape } from './settingsShape.js';

export default function ProviderCard({ settings }) {
  const { chooseProvider } = useAiChoices();
  return (
    <Card title="Your AI provider">
      <AppText color="muted">
        The guide, Compare and Identify run on your own key, and the provider bills you directly.
        Everything else works without one.
      </AppText>
      <Wrap role="radiogroup" aria-label="Provider">
        {PROVIDER_IDS.map((provider) => (
          <Chip
            key={provider}
            role="radio"
            label={PROVIDERS[provider].shortName ?? PROVIDERS[provider].name}
            selected={provider === settings.provider}
            onPress={() => chooseProvider(provider)}
            testID={`provider-${provider}`}
          />
        ))}
      </Wrap>
      <KeyForm settings={settings} />
      {settings.keyPresent && <ModelPicker settings={settings} />}
    </Card>
  );
}

ProviderCard.propTypes = { settings: settingsShape.isRequired };
