import PropTypes from 'prop-types';
import AppText from './AppText.js';
import Button from './Button.js';
import Sheet from './Sheet.js';

/** A yes-or-no question. The system's Alert does nothing on the web. */
export default function ConfirmSheet({
  title,
  detail,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
}) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText>{detail}</AppText>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        onPress={onConfirm}
        testID="confirm"
      />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} testID="confirm-cancel" />
    </Sheet>
  );
}

ConfirmSheet.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  destructive: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
