import { useRoute } from '@react-navigation/native';
import Screen from '../components/common/Screen.js';
import PlaceList from '../components/place/PlaceList.js';
import { useList } from '../hooks/lists/useList.js';

export default function ListScreen() {
  const { list, places } = useList(useRoute().params.id);
  return (
    <Screen title={list?.name ?? 'Your list'} testID="list">
      <PlaceList places={places} />
    </Screen>
  );
}
