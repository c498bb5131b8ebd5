import { useFonts } from 'expo-font';
import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useOpenedRegister } from '../../hooks/startup/useOpenedRegister.js';
import { RegisterContext } from '../../hooks/common/useRegister.js';
import { useStyles } from '../../styles/RegisterGate_styles.js';
import { bundledFonts } from '../../theme/typography.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Progress from '../common/Progress.js';

function OpeningFailed({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title="The register could not be opened"
        detail="Check that the device has free space, then try again. Your passport is not affected."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

OpeningFailed.propTypes = { onRetry: PropTypes.func.isRequired };

/** Shows its children once the register and fonts are ready. */
export default function RegisterGate({ children }) {
  const styles = useStyles();
  const [fontsLoaded, fontError] = useFonts(bundledFonts);
  const opened = useOpenedRegister();
  const { register, error, repair } = opened;

  if (error) return <OpeningFailed onRetry={repair} />;
  if (!register || !(fontsLoaded || fontError)) {
    return (
      <View style={styles.page}>
        <View style={styles.progress}>
          <Progress label="Opening the register" />
        </View>
      </View>
    );
  }
  return (
    <ErrorBoundary fallback={<OpeningFailed onRetry={repair} />}>
      <RegisterContext value={opened}>{children}</RegisterContext>
    </ErrorBoundary>
  );
}

RegisterGate.propTypes = { children: PropTypes.node };
