import PropTypes from 'prop-types';
import { TWO_REQUESTS } from '../../domain/guide/guideText.js';
import { useShareText } from '../../hooks/common/useShareText.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';
import Unavailable from './Unavailable.js';

export default function ReportActions({ text, availability, canRegenerate, onRegenerate }) {
  const { copy, share } = useShareText();
  return (
    <>
      <Wrap>
        <Button
          label={copy.isSuccess ? 'Copied' : 'Copy'}
          icon={copy.isSuccess ? 'checkmark' : 'copy-outline'}
          variant="outlined"
          aria-live="polite"
          onPress={() => copy.mutate(text)}
          testID="guide-copy"
        />
        {share && (
          <Button
            label="Share"
            icon="share-outline"
            variant="outlined"
            onPress={() => share.mutate(text)}
            testID="guide-share"
          />
        )}
        <Button
          label="Regenerate"
          icon="refresh"
          variant="outlined"
          disabled={!canRegenerate || availability !== 'ready'}
          onPress={onRegenerate}
          testID="guide-regenerate"
        />
      </Wrap>
      {copy.isError && <Notice tone="danger" title="The text could not be copied" />}
      {availability === 'ready' && (
        <AppText variant="caption" color="muted">
          {TWO_REQUESTS}
        </AppText>
      )}
      <Unavailable availability={availability} />
    </>
  );
}

ReportActions.propTypes = {
  text: PropTypes.string.isRequired,
  availability: PropTypes.string.isRequired,
  canRegenerate: PropTypes.bool.isRequired,
  onRegenerate: PropTypes.func.isRequired,
};
