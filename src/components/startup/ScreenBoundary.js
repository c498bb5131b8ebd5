import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { useRepairRegister } from '../../hooks/common/useRegister.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import Screen from '../common/Screen.js';

function ScreenFailed() {
  const repairRegister = useRepairRegister();
  return (
    <Screen title="Something went wrong" testID="screen-failed">
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          detail="Go back, or restart: the atlas will check its copy of the register and mend it. Your passport and guides are safe."
        >
          <Button label="Check and restart" onPress={repairRegister} />
        </EmptyState>
      </Page>
    </Screen>
  );
}

/** Keeps one screen's fault from taking the rest of the app with it. */
export default function ScreenBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={ScreenFailed}>{children}</ErrorBoundary>;
}

ScreenBoundary.propTypes = { children: PropTypes.node };
