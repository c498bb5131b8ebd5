import PropTypes from 'prop-types';
import { memo } from 'react';
import { styles } from '../../styles/SearchResults_styles.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import EmptyState from '../common/EmptyState.js';
import List from '../common/List';
import Page from '../common/Page.js';
import ClearFiltersButton from '../filters/ClearFiltersButton.js';
import ResultRow from './ResultRow.js';

// One screenful is drawn with the answer; the rest follow.
const FIRST_ROWS = { initialNumToRender: 7, maxToRenderPerBatch: 4, windowSize: 3 };

function summaryOf({ places, isCut, corrections }) {
  if (corrections.length > 0) {
    return `Showing results for ${corrections.map((text) => `“${text}”`).join(' or ')}`;
  }
  return isCut
    ? `The first ${places.length} places. Add a town or state to narrow them.`
    : countOf(places.length, 'place');
}

function SearchResults({ results, position }) {
  const { places, text, corrections, explain, isHiddenByFilters } = results;

  if (places.length === 0) {
    return (
      <Page tabIndex={0}>
        <EmptyState
          icon="search"
          title="No listed place matches"
          detail={
            isHiddenByFilters
              ? 'Some places match the words, but not the filters.'
              : 'Try fewer words. The atlas covers the United States and its territories.'
          }
          testID="search-empty"
        >
          <ClearFiltersButton />
        </EmptyState>
      </Page>
    );
  }

  return (
    <List
      // A new answer starts from the top, and redraws none of the rows beneath the screen.
      key={text}
      data={places}
      extraData={results}
      keyExtractor={({ refNumber }) => refNumber}
      renderItem={({ item }) => <ResultRow place={item} explain={explain} position={position} />}
      ListHeaderComponent={
        <AppText
          variant={corrections.length > 0 ? 'label' : 'caption'}
          color={corrections.length > 0 ? 'ink' : 'muted'}
          role="status"
          aria-live="polite"
          style={styles.summary}
          testID="search-summary"
        >
          {summaryOf(results)}
        </AppText>
      }
      testID="search-results"
      {...FIRST_ROWS}
    />
  );
}

SearchResults.propTypes = {
  results: PropTypes.shape({
    text: PropTypes.string.isRequired,
    places: PropTypes.array.isRequired,
    corrections: PropTypes.arrayOf(PropTypes.string).isRequired,
    explain: PropTypes.func.isRequired,
    isHiddenByFilters: PropTypes.bool.isRequired,
  }).isRequired,
  position: PropTypes.object,
};

// A keystroke redraws only the field.
export default memo(SearchResults);
