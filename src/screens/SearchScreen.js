import Screen from '../components/common/Screen.js';
import SearchField from '../components/common/SearchField.js';
import FilterBar from '../components/filters/FilterBar.js';
import SearchIdeas from '../components/search/SearchIdeas.js';
import SearchResults from '../components/search/SearchResults.js';
import { usePosition } from '../hooks/nearby/usePosition.js';
import { useSearch } from '../hooks/search/useSearch.js';
import { useSearchText } from '../hooks/search/useSearchText.js';

export default function SearchScreen() {
  const [text, setText] = useSearchText();
  const { position } = usePosition();
  const { results, tally } = useSearch(text, position);
  return (
    <Screen
      isRoot
      title="Search"
      toolbar={
        <SearchField
          label="Place, address, town or topic"
          value={text}
          onChangeText={setText}
          testID="search-field"
        />
      }
      testID="search-screen"
    >
      <FilterBar tally={tally} />
      {results ? (
        <SearchResults results={results} position={position} />
      ) : (
        <SearchIdeas onChoose={setText} />
      )}
    </Screen>
  );
}
