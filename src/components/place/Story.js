import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { mayQuoteNomination, storyOf } from '../../domain/place/story.js';
import { useNominationDigest } from '../../hooks/nomination/useNominationDigest.js';
import { usePlaceSummary } from '../../hooks/place/usePlaceSummary.js';
import { styles } from '../../styles/Story_styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ListenButton from '../common/ListenButton.js';
import Wrap from '../common/Wrap.js';
import FetchOpening from '../nomination/FetchOpening.js';
import OriginalLink from '../nomination/OriginalLink.js';
import { placeShape } from './placeShape.js';

const WHY_NO_OPENING = {
  text: 'Its nomination has no opening paragraph that reads cleanly enough to quote.',
  noText: 'Its nomination is a scan with no text to quote.',
  notDigitized: 'Its nomination has not been digitized yet.',
};

function SourceButton({ place, story: { source, url }, hasText }) {
  const navigation = useNavigation();
  if (url && source !== 'nomination') {
    const label = source === 'wikipedia' ? 'Read on Wikipedia' : 'Open the source';
    return <OriginalLink label={label} url={url} testID="open-story-source" />;
  }
  if (source !== 'nomination' && !(source === 'record' && hasText)) return null;
  return (
    <Button
      label="Full nomination"
      icon="document-text-outline"
      variant="plain"
      onPress={() => navigation.navigate('Nomination', { refNumber: place.refNumber })}
      testID="read-on"
    />
  );
}

SourceButton.propTypes = {
  place: placeShape.isRequired,
  story: PropTypes.shape({ source: PropTypes.string, url: PropTypes.string }).isRequired,
  hasText: PropTypes.bool.isRequired,
};

/** Why a place matters, in its source's own words. */
export default function Story({ place }) {
  const digest = useNominationDigest(place);
  const story = storyOf(place, { opening: digest?.opening, summary: usePlaceSummary(place) });
  const [isWhole, setIsWhole] = useState(false);
  const lacksOpening = story.source === 'record' && mayQuoteNomination(place);
  const note = lacksOpening ? WHY_NO_OPENING[digest?.status] : story.credit;
  return (
    <View style={styles.story} testID="place-story">
      <AppText variant="overline" color="accent" role="heading" aria-level={2}>
        Why it matters
      </AppText>
      <AppText variant="prose" selectable testID="place-sentence">
        {isWhole ? story.text : story.lead}
      </AppText>
      {note && (
        <AppText variant="caption" color="muted" aria-live="polite" testID="story-credit">
          {note}
        </AppText>
      )}
      {lacksOpening && !digest && (
        <View style={styles.fetch}>
          <FetchOpening place={place} />
        </View>
      )}
      <View style={styles.controls}>
        <Wrap>
          {story.lead !== story.text && (
            <Button
              label={isWhole ? 'Less' : 'More'}
              icon={isWhole ? 'chevron-up' : 'chevron-down'}
              variant="plain"
              aria-expanded={isWhole}
              onPress={() => setIsWhole(!isWhole)}
              testID="story-more"
            />
          )}
          {story.credit && <ListenButton text={story.text} variant="plain" />}
          <SourceButton place={place} story={story} hasText={digest?.status === 'text'} />
        </Wrap>
      </View>
    </View>
  );
}

Story.propTypes = { place: placeShape.isRequired };
