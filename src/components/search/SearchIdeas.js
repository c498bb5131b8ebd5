import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useFilterOptions } from '../../hooks/filters/useFilters.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Page from '../common/Page.js';
import Wrap from '../common/Wrap.js';

const EXAMPLES = ['Brooklyn Bridge', '350 Fifth Ave', 'Trinity Church Boston', 'Old Ironsides'];
const STYLES_SHOWN = 8;

/** What Search shows before anything is typed. */
export default function SearchIdeas({ onChoose }) {
  const navigation = useNavigation();
  const styles = useFilterOptions().styles.slice(0, STYLES_SHOWN);
  return (
    <Page testID="search-ideas">
      <Card title="Try a search">
        <AppText color="muted">
          A name, nickname, address or reference number, with or without its town. No signal needed.
        </AppText>
        <Wrap>
          {EXAMPLES.map((text) => (
            <Chip key={text} icon="search" label={text} onPress={() => onChoose(text)} />
          ))}
        </Wrap>
      </Card>
      {styles.length > 0 && (
        <Card title="Explore a style">
          <Wrap>
            {styles.map(({ value }) => (
              <Chip
                key={value}
                label={value}
                onPress={() => navigation.navigate('Tagged', { field: 'style', value })}
              />
            ))}
          </Wrap>
        </Card>
      )}
    </Page>
  );
}

SearchIdeas.propTypes = { onChoose: PropTypes.func.isRequired };
