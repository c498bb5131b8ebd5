import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import { placeShape } from '../place/placeShape.js';

const SHOWN_AT_A_TIME = 20;

/** What a download could not fetch, place by place, and why. */
export default function Gaps({ gaps }) {
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (gaps.length === 0) return null;
  return (
    <>
      <AppText variant="overline" color="accent" role="heading" aria-level={3}>
        What is missing
      </AppText>
      {gaps.slice(0, shown).map(({ place, problems }) => (
        <View key={place.refNumber} testID="offline-gap">
          <AppText variant="name">{place.name}</AppText>
          <AppText variant="caption" color="muted">
            {problems.join('\n')}
          </AppText>
        </View>
      ))}
      {gaps.length > shown && (
        <Button
          label={`Show more (${formatCount(gaps.length - shown)})`}
          variant="plain"
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}

Gaps.propTypes = {
  gaps: PropTypes.arrayOf(
    PropTypes.shape({ place: placeShape.isRequired, problems: PropTypes.array.isRequired }),
  ).isRequired,
};
