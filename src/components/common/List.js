import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useReturnToTop } from '../../hooks/browse/useReturnToTop.js';

// On by default, this would hold the old first row in view when a narrowed list grows again.
const START_AT_TOP = { disabled: true };

/**
 * A long list. Takes the props that FlashList and FlatList share, and returns to its top whenever
 * `topKey` changes.
 */
export default function List({ topKey, ...listProps }) {
  const list = useReturnToTop(topKey);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={START_AT_TOP}
      {...listProps}
    />
  );
}

List.propTypes = { topKey: PropTypes.string };
