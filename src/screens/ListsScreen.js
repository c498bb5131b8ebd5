import { useNavigation } from '@react-navigation/native';
import List from '../components/common/List';
import ListRow from '../components/common/ListRow.js';
import Screen from '../components/common/Screen.js';
import { useLists } from '../hooks/lists/useLists.js';
import { countOf } from '../utils/format.js';

export default function ListsScreen() {
  const navigation = useNavigation();
  const { lists } = useLists();
  return (
    <Screen title="Your lists" testID="lists">
      <List
        data={lists}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            value={countOf(item.stops.length, 'place')}
            onPress={() => navigation.push('List', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}
