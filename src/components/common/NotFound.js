import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';
import Screen from './Screen.js';

export default function NotFound({ title = 'This link leads nowhere in the atlas' }) {
  const navigation = useNavigation();
  const startAgain = () =>
    (navigation.getParent('root') ?? navigation).reset({ routes: [{ name: 'Tabs' }] });
  return (
    <Screen title="Not found" testID="not-found">
      <Page>
        <EmptyState
          icon="help-circle-outline"
          title={title}
          detail="Check the link, or find the place by name."
        >
          <Button label="Browse the atlas" onPress={startAgain} />
        </EmptyState>
      </Page>
    </Screen>
  );
}

NotFound.propTypes = { title: PropTypes.string };
