import PropTypes from 'prop-types';
import { countOf, formatBytes } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Sheet from '../common/Sheet.js';

export default function ClearCacheSheet({ cache, onClear, onClose }) {
  const guideCount = cache.rows?.guides ?? 0;
  const guides = countOf(guideCount, 'saved guide');
  return (
    <Sheet title="Clear the cache?" onClose={onClose}>
      <AppText>
        This frees {formatBytes(cache.bytes)} of nominations and photos, which load again when you
        are online, and removes your comparisons and identifications. Your passport, lists, key and
        settings stay, as does whatever you downloaded for offline.
      </AppText>
      {guideCount > 0 && (
        <AppText>You have {guides}. To write a guide again, you pay your provider again.</AppText>
      )}
      <Button
        label={guideCount > 0 ? 'Clear, but keep guides' : 'Clear cache'}
        onPress={() => onClear({ includeGuides: false })}
        testID="confirm"
      />
      {guideCount > 0 && (
        <Button
          label={`Clear, and remove ${guides}`}
          variant="danger"
          onPress={() => onClear({ includeGuides: true })}
          testID="clear-with-guides"
        />
      )}
      <Button label="Cancel" variant="plain" onPress={onClose} testID="confirm-cancel" />
    </Sheet>
  );
}

ClearCacheSheet.propTypes = {
  cache: PropTypes.shape({
    bytes: PropTypes.number.isRequired,
    rows: PropTypes.shape({ guides: PropTypes.number.isRequired }),
  }).isRequired,
  onClear: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
