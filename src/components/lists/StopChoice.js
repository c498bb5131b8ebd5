import PropTypes from 'prop-types';
import { memo } from 'react';
import { useStyles } from '../../styles/Lists_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';

/** A stop while its list is edited. A tap chooses it for the buttons at the foot of the screen. */
function StopChoice({ placeId, title, isChosen, onChoose }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      style={[styles.stop, isChosen && styles.chosen]}
      onPress={() => onChoose(placeId)}
      testID={`stop-choice-${placeId}`}
    >
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} />
      <AppText variant="name" style={styles.fill}>
        {title}
      </AppText>
    </Tappable>
  );
}

StopChoice.propTypes = {
  placeId: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  isChosen: PropTypes.bool.isRequired,
  onChoose: PropTypes.func.isRequired,
};

export default memo(StopChoice);
