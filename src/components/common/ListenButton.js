import PropTypes from 'prop-types';
import { useListen } from '../../hooks/common/useListen.js';
import { styles } from '../../styles/ListenButton_styles.js';
import AppText from './AppText.js';
import Button from './Button.js';

/** Reads `text` aloud in one of the device's own voices. Other props go to the button. */
export default function ListenButton({ text, ...buttonProps }) {
  const { isReading, hasFailed, toggle } = useListen(text);
  return (
    <>
      <Button
        label={isReading ? 'Stop' : 'Listen'}
        icon={isReading ? 'stop-circle-outline' : 'volume-high-outline'}
        variant="outlined"
        onPress={toggle}
        testID="listen"
        {...buttonProps}
      />
      {hasFailed && (
        <AppText variant="caption" color="danger" role="alert" style={styles.failure}>
          This could not be read aloud. Install an English voice in the device’s settings.
        </AppText>
      )}
    </>
  );
}

ListenButton.propTypes = { text: PropTypes.string.isRequired };
