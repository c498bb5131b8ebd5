import PropTypes from 'prop-types';
import { View } from 'react-native';
import { PROVIDERS } from '../../data/providers.js';
import { useAiChoices } from '../../hooks/settings/useAiSettings.js';
import { useModels } from '../../hooks/settings/useModels.js';
import { useStyles } from '../../styles/Settings_styles.js';
import AiFailureNotice from '../ai/AiFailureNotice.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Notice from '../common/Notice.js';
import Progress from '../common/Progress.js';
import Sheet from '../common/Sheet.js';
import Tappable from '../common/Tappable.js';
import { settingsShape } from './settingsShape.js';

export default function ModelSheet({ settings: { provider, model }, onClose }) {
  const styles = useStyles();
  const { name: providerName, defaultModel } = PROVIDERS[provider];
  const { data: models, error, isPending, refetch } = useModels(provider);
  const { chooseModel } = useAiChoices();

  function choose(id) {
    chooseModel(provider, id);
    onClose();
  }

  return (
    <Sheet title="Choose a model" onClose={onClose} testID="model-sheet">
      {isPending && <Progress label={`Asking ${providerName} for its models`} />}
      {error && <AiFailureNotice failure={error} onRetry={refetch} isInSettings />}
      {models?.length === 0 && (
        <Notice
          title="No suitable model"
          detail={`Check in your ${providerName} account which models this key may use.`}
        />
      )}
      {models?.length > 0 && (
        <View role="radiogroup" aria-label="Model">
          <AppText variant="caption" color="muted">
            Larger models usually write better, cost more and take longer.
          </AppText>
          {models.map(({ id, name }) => (
            <Tappable
              key={id}
              role="radio"
              aria-checked={id === model}
              style={[styles.row, styles.option]}
              onPress={() => choose(id)}
              testID={`model-${id}`}
            >
              <Icon name={id === model ? 'radio-button-on' : 'radio-button-off'} />
              <View style={styles.rowText}>
                <AppText>{name}</AppText>
                {id === defaultModel && (
                  <AppText variant="caption" color="muted">
                    Default
                  </AppText>
                )}
              </View>
            </Tappable>
          ))}
        </View>
      )}
    </Sheet>
  );
}

ModelSheet.propTypes = { settings: settingsShape.isRequired, onClose: PropTypes.func.isRequired };
