import PropTypes from 'prop-types';
import Notice from '../common/Notice.js';
import OpenSettingsButton from './OpenSettingsButton.js';

export default function AddKeyNotice({ title, detail }) {
  return (
    <Notice icon="key-outline" title={title} detail={detail} testID="add-key">
      <OpenSettingsButton testID="add-key-settings" />
    </Notice>
  );
}

AddKeyNotice.propTypes = { title: PropTypes.string.isRequired, detail: PropTypes.string };
