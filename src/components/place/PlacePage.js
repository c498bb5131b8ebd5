import PropTypes from 'prop-types';
import { KINDS } from '../../data/kinds.js';
import { useScrolledPast } from '../../hooks/common/useScrolledPast.js';
import Page from '../common/Page.js';
import Screen from '../common/Screen.js';
import SaveButton from '../lists/SaveButton.js';
import PlaceHero from './PlaceHero.js';
import { placeShape } from './placeShape.js';

const SCROLL_REPORT_MS = 32;

/** Place Detail's frame. The header takes over the name once the hero has carried it away. */
export default function PlacePage({ place, children }) {
  const { isPast, onLayout, onScroll } = useScrolledPast();
  return (
    <Screen
      title={isPast ? place.name : KINDS[place.kind].label}
      titleLines={1}
      actions={<SaveButton place={place} color="onHeader" />}
      testID="place-screen"
    >
      <Page
        hero={<PlaceHero place={place} onLayout={onLayout} />}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_REPORT_MS}
        testID="place-page"
      >
        {children}
      </Page>
    </Screen>
  );
}

PlacePage.propTypes = { place: placeShape.isRequired, children: PropTypes.node };
