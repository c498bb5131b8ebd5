import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { resultsText } from '../../domain/search/resultsText.js';
import { useFilters } from '../../hooks/filters/useFilters.js';
import { styles } from '../../styles/SearchResults_styles.js';
import AppText from '../common/AppText.js';
import EmptyState from '../common/EmptyState.js';
import List from '../common/List';
import Page from '../common/Page.js';
import ClearFiltersButton from '../filters/ClearFiltersButton.js';
import ExportButton from '../lists/ExportButton.js';
import AskForPosition from './AskForPosition.js';
import Destinations, { destinationsOf } from './Destinations.js';
import ResultRow from './ResultRow.js';

// One screenful is drawn with the answer; the rest follow.
const FIRST_ROWS = { initialNumToRender: 7, maxToRenderPerBatch: 4, windowSize: 3 };

function NoPlaces({ isHiddenByFilters }) {
  return (
    <EmptyState
      icon="search"
      title="No listed place matches"
      detail={
        isHiddenByFilters
          ? 'Some places match the words, but not the filters.'
          : 'Try its town, or another name for it. The atlas holds the places on the National Register, in the United States and its territories.'
      }
      testID="search-empty"
    >
      <ClearFiltersButton />
    </EmptyState>
  );
}

NoPlaces.propTypes = { isHiddenByFilters: PropTypes.bool.isRequired };

function SearchResults({ results, position }) {
  const { places, text, topic, explain, isHiddenByFilters } = results;
  const { filtersKey } = useFilters();
  const destinations = destinationsOf(results);
  const noPlaces = <NoPlaces isHiddenByFilters={isHiddenByFilters} />;
  if (places.length + destinations.length === 0) return <Page tabIndex={0}>{noPlaces}</Page>;

  const isNotice = results.isClose || Boolean(results.corrected);
  return (
    <List
      // A new answer starts from the top, and redraws none of the rows beneath the screen.
      key={filtersKey + text}
      data={places}
      extraData={results}
      keyExtractor={({ refNumber }) => refNumber}
      renderItem={({ item }) => <ResultRow place={item} explain={explain} position={position} />}
      ListHeaderComponent={
        <>
          {topic?.needsPosition && <AskForPosition />}
          <Destinations rows={destinations} />
          {places.length > 0 && (
            <View style={styles.summaryRow}>
              <AppText
                variant={isNotice ? 'label' : 'caption'}
                color={isNotice ? 'ink' : 'muted'}
                role="status"
                aria-live="polite"
                style={styles.summaryText}
                testID="search-summary"
              >
                {resultsText(results)}
              </AppText>
              <ExportButton title={text} getPlaces={results.readWholeSet} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={isHiddenByFilters ? noPlaces : null}
      testID="search-results"
      {...FIRST_ROWS}
    />
  );
}

SearchResults.propTypes = {
  results: PropTypes.shape({
    text: PropTypes.string.isRequired,
    places: PropTypes.array.isRequired,
    topic: PropTypes.shape({ needsPosition: PropTypes.bool }),
    corrected: PropTypes.string,
    isClose: PropTypes.bool.isRequired,
    explain: PropTypes.func.isRequired,
    readWholeSet: PropTypes.func.isRequired,
    isHiddenByFilters: PropTypes.bool.isRequired,
  }).isRequired,
  position: PropTypes.object,
};

// A keystroke redraws only the field.
export default memo(SearchResults);
