import { View } from 'react-native';
import { useDeletedLists } from '../../hooks/lists/useDeletedLists.js';
import { useStyles } from '../../styles/Lists_styles.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

/** The lists just deleted, each with Undo. */
export default function DeletedLists() {
  const styles = useStyles();
  const { deleted, error, undo } = useDeletedLists();
  if (deleted.length === 0) return null;
  return (
    <View style={styles.block}>
      {deleted.map((list) => (
        <Notice key={list.id} icon="trash-outline" title={`Deleted ${list.name}`}>
          <Wrap>
            <Button
              label="Undo"
              aria-label={`Undo deleting ${list.name}`}
              variant="plain"
              onPress={() => undo(list)}
              testID="undo-delete"
            />
          </Wrap>
        </Notice>
      ))}
      {error && <Notice tone="danger" title="The list is still deleted" detail={error.message} />}
    </View>
  );
}
