import PropTypes from 'prop-types';
import Button from './Button.js';
import Notice from './Notice.js';
import Wrap from './Wrap.js';

/** Asks before something is lost. Unlike ConfirmSheet it can stand in a sheet: iOS shows only one. */
export default function ConfirmNotice({
  title,
  detail,
  confirmLabel,
  cancelLabel = 'Keep',
  onConfirm,
  onCancel,
  testID,
}) {
  return (
    <Notice title={title} detail={detail}>
      <Wrap>
        <Button
          label={confirmLabel}
          variant="danger"
          onPress={onConfirm}
          testID={`confirm-${testID}`}
        />
        <Button
          label={cancelLabel}
          variant="plain"
          onPress={onCancel}
          testID={`cancel-${testID}`}
        />
      </Wrap>
    </Notice>
  );
}

ConfirmNotice.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  confirmLabel: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
  testID: PropTypes.string.isRequired,
};
