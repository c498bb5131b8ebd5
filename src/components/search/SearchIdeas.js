import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { EXAMPLE_SEARCHES } from '../../domain/search/topics/ideas.js';
import { useTopicIdeas } from '../../hooks/search/useTopics.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Page from '../common/Page.js';
import Wrap from '../common/Wrap.js';
import RecentPlaces from './RecentPlaces.js';

/** What Search shows before anything is typed. */
function SearchIdeas({ onChoose }) {
  const navigation = useNavigation();
  const groups = useTopicIdeas();
  return (
    <Page testID="search-ideas">
      <RecentPlaces />
      <Card title="Try a search">
        <AppText color="muted">
          A name, address, town, architect or kind of place, in your own words. No signal needed.
        </AppText>
        <Wrap>
          {EXAMPLE_SEARCHES.map((text) => (
            <Chip key={text} icon="search" label={text} onPress={() => onChoose(text)} />
          ))}
        </Wrap>
      </Card>
      {groups.map(({ title, texts }) => (
        <Card key={title} title={title}>
          <Wrap>
            {texts.map((q) => (
              <Chip key={q} label={q} onPress={() => navigation.push('Topic', { q })} />
            ))}
          </Wrap>
        </Card>
      ))}
    </Page>
  );
}

SearchIdeas.propTypes = { onChoose: PropTypes.func.isRequired };

export default memo(SearchIdeas);
