import PropTypes from 'prop-types';
import { useLinks } from '../../hooks/common/useLinks.js';
import Button from '../common/Button.js';

export default function OriginalLink({ url, ...buttonProps }) {
  const { openWebPage } = useLinks();
  return (
    <Button
      role="link"
      icon="open-outline"
      variant="plain"
      onPress={() => openWebPage(url)}
      testID="open-original"
      {...buttonProps}
    />
  );
}

OriginalLink.propTypes = { url: PropTypes.string.isRequired };
