import { useNavigation } from '@react-navigation/native';
import { useLists } from '../../hooks/lists/useLists.js';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';

const MOST_NAMED = 4;

const describe = (lists) =>
  lists
    .filter(({ stops }) => stops.length > 0)
    .slice(0, MOST_NAMED)
    .map(({ name, stops }) => `${name} (${formatCount(stops.length)})`)
    .join(' · ');

/** The row on Browse. It is one line high before and after the lists are read, so nothing jumps. */
export default function ListsRow() {
  const navigation = useNavigation();
  const { lists } = useLists();
  const named = describe(lists ?? []);
  return (
    <ListRow
      icon="bookmark"
      title="Your lists"
      onPress={() => navigation.navigate('Lists')}
      testID="open-lists"
    >
      <AppText variant="caption" color="muted" numberOfLines={named ? 1 : undefined}>
        {named || 'Save places and plan a day out.'}
      </AppText>
    </ListRow>
  );
}
