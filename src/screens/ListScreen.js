import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import IconButton from '../components/common/IconButton.js';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import ListMenu from '../components/lists/ListMenu.js';
import ListTools from '../components/lists/ListTools.js';
import Stops from '../components/lists/Stops.js';
import PassportStatus from '../components/passport/PassportStatus.js';
import { listCountsOf } from '../domain/lists/listText.js';
import { hasPin } from '../domain/lists/walkingOrder.js';
import { useList } from '../hooks/lists/useList.js';
import { useListChanges } from '../hooks/lists/useListChanges.js';
import { useVisitedIds } from '../hooks/passport/useVisitedIds.js';

export default function ListScreen() {
  const { list, stops, places, error, retry } = useList(useRoute().params.id);
  const visitedIds = useVisitedIds();
  const changes = useListChanges({ list, places });
  const [isEditing, setIsEditing] = useState(false);

  if (list === null && !changes.isDeleting) {
    return <NotFound title="This list is not on this phone" />;
  }
  if (!list) {
    return (
      <Screen title="Your list" testID="list">
        {!changes.isDeleting && <PassportStatus subject="list" error={error} onRetry={retry} />}
      </Screen>
    );
  }

  function startEditing() {
    changes.dismiss();
    setIsEditing(true);
  }

  const actions = isEditing ? (
    <IconButton
      icon="checkmark"
      label="Done editing"
      color="onHeader"
      onPress={() => setIsEditing(false)}
      testID="done-editing"
    />
  ) : (
    <>
      {places.some(hasPin) && <ShowOnMapButton focus={{ list: list.id }} />}
      <ListMenu list={list} changes={changes} />
    </>
  );
  return (
    <Screen
      title={list.name}
      titleLines={2}
      subtitle={listCountsOf(list, visitedIds)}
      actions={actions}
      testID="list"
    >
      <Stops
        stops={stops}
        isEditing={isEditing}
        changes={changes}
        tools={
          <ListTools
            list={list}
            stops={stops}
            places={places}
            changes={changes}
            onEdit={startEditing}
          />
        }
      />
    </Screen>
  );
}
