import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import List from '../components/common/List';
import ListRow from '../components/common/ListRow.js';
import Screen from '../components/common/Screen.js';
import Sheet from '../components/common/Sheet.js';
import DeletedLists from '../components/lists/DeletedLists.js';
import ListNameForm from '../components/lists/ListNameForm.js';
import PassportStatus from '../components/passport/PassportStatus.js';
import { SAVED } from '../domain/lists/listEdits.js';
import { listCountsOf } from '../domain/lists/listText.js';
import { useLists } from '../hooks/lists/useLists.js';
import { useVisitedIds } from '../hooks/passport/useVisitedIds.js';
import { useStyles } from '../styles/Lists_styles.js';

export default function ListsScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { lists, error, retry } = useLists();
  const visitedIds = useVisitedIds();
  const [isNaming, setIsNaming] = useState(false);

  const renderList = ({ item: list }) => (
    <ListRow
      icon={list.id === SAVED.id ? 'bookmark' : 'list'}
      title={list.name}
      onPress={() => navigation.push('List', { id: list.id })}
      testID={`list-row-${list.id}`}
    >
      <AppText variant="caption" color="muted">
        {listCountsOf(list, visitedIds)}
      </AppText>
    </ListRow>
  );

  return (
    <Screen title="Your lists" testID="lists">
      {lists ? (
        <List
          data={lists}
          keyExtractor={({ id }) => id}
          renderItem={renderList}
          ListHeaderComponent={DeletedLists}
          ListFooterComponent={
            <View style={styles.block}>
              <Button
                label="New list"
                icon="add"
                onPress={() => setIsNaming(true)}
                testID="new-list"
              />
              <AppText variant="caption" color="muted">
                The bookmark beside a place puts it in Saved. Tap it again to choose another list.
                Export on the Passport tab backs up your lists too.
              </AppText>
            </View>
          }
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      ) : (
        <PassportStatus subject="lists" error={error} onRetry={retry} />
      )}
      {isNaming && (
        <Sheet title="New list" onClose={() => setIsNaming(false)}>
          <ListNameForm onDone={() => setIsNaming(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
