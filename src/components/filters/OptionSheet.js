import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/OptionSheet_styles.js';
import { foldText } from '../../utils/fold.js';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import EmptyState from '../common/EmptyState.js';
import Icon from '../common/Icon.js';
import List from '../common/List';
import SearchField from '../common/SearchField.js';
import Sheet from '../common/Sheet.js';
import Tappable from '../common/Tappable.js';

const MOST_WITHOUT_SEARCH = 10;

const optionShape = PropTypes.shape({
  value: PropTypes.string,
  label: PropTypes.string.isRequired,
  count: PropTypes.number,
});

function Option({ name, option, isChosen, onChoose }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(option.value)}
      style={styles.option}
      testID={`${name}-option-${option.value ?? 'any'}`}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        color={isChosen ? 'accent' : 'outline'}
      />
      <AppText style={styles.label}>{option.label}</AppText>
      {option.count >= 0 && (
        <AppText variant="caption" color="muted">
          {formatCount(option.count)}
        </AppText>
      )}
    </Tappable>
  );
}

Option.propTypes = {
  name: PropTypes.string.isRequired,
  option: optionShape.isRequired,
  isChosen: PropTypes.bool.isRequired,
  onChoose: PropTypes.func.isRequired,
};

/** Chooses one of the options. `name` starts its test ids. A long list can be narrowed by typing. */
export default function OptionSheet({ name, title, options, chosen, onChoose, onClose }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const noun = title.toLowerCase();
  const renderOption = (option) => (
    <Option
      key={option.label}
      name={name}
      option={option}
      isChosen={option.value === chosen}
      onChoose={onChoose}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} testID={`${name}-sheet`}>
        <View role="radiogroup" aria-label={title} style={styles.group}>
          {options.map(renderOption)}
        </View>
      </Sheet>
    );
  }

  const wanted = foldText(text);
  return (
    <Sheet title={title} onClose={onClose} scrolls={false} testID={`${name}-sheet`}>
      <View style={styles.search}>
        <SearchField
          label={`Find a ${noun}`}
          value={text}
          onChangeText={setText}
          testID={`${name}-search`}
        />
      </View>
      <List
        topKey={wanted}
        data={wanted ? options.filter(({ label }) => foldText(label).includes(wanted)) : options}
        keyExtractor={({ label }) => label}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState icon="search" title={`No ${noun} matches`} detail="Try fewer letters." />
        }
      />
    </Sheet>
  );
}

OptionSheet.propTypes = {
  name: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(optionShape).isRequired,
  chosen: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
