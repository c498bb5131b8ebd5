import Screen from '../components/common/Screen.js';
import SearchField from '../components/common/SearchField.js';
import FilterBar from '../components/filters/FilterBar.js';
import SearchIdeas from '../components/search/SearchIdeas.js';
import SearchResults from '../components/search/SearchResults.js';
import { usePosition } from '../hooks/usePosition.js';
import { useSearch } from '../hooks/useSearch.js';
import { useSearchText } from '../hooks/useSearchText.js';

export default function SearchScreen() {
  const [text, setText] = useSearchText();
  const { position } = usePosition();
  const results = useSearch(text, position);
  return (
    <Screen
      isRoot
      title="Search"
      toolbar={
        <SearchField
          label="Name, address or town"
          value={text}
          onChangeText={setText}
          testID="search-field"
        />
      }
      testID="search-screen"
    >
      <FilterBar />
      {results ? (
        <SearchResults results={results} position={position} />
      ) : (
        <SearchIdeas onChoose={setText} />
      )}
    </Screen>
  );
}
