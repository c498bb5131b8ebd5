import PropTypes from 'prop-types';
import { ERAS } from '../../domain/passport/visitEras.js';
import { STYLES } from '../../domain/passport/visitStyles.js';
import { formatDate } from '../../utils/format.js';
import { TAKEAWAY_LIMIT, takeawayLength } from '../../domain/passport/takeaways.js';
import TextField from '../common/TextField.js';
import ChoiceField from './ChoiceField.js';

/** Spells out a date typed in figures, since 3/4 could be meant either way round. */
function dateHint(typed, day) {
  if (!day) return 'Month, day and year';
  return formatDate(day) === typed ? undefined : `Read as ${formatDate(day)}`;
}

export default function VisitFields({ draft, day, problems, onChange }) {
  const changeTakeaway = (changed, typed) =>
    onChange({ takeaways: draft.takeaways.map((old, index) => (index === changed ? typed : old)) });
  return (
    <>
      {draft.takeaways.map((takeaway, index) => (
        // No maxLength: it would cut pasted text short without a word, even inside an emoji.
        <TextField
          key={index}
          label={index === 0 ? 'Takeaway' : `Takeaway ${index + 1}, from the same day`}
          placeholder="One thing to remember"
          hint={`${takeawayLength(takeaway)} of ${TAKEAWAY_LIMIT} characters`}
          error={problems.takeaways[index]}
          value={takeaway}
          onChangeText={(typed) => changeTakeaway(index, typed)}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          rows={4}
          textAlignVertical="top"
          testID={`visit-takeaway-${index}`}
        />
      ))}
      <TextField
        label="Date"
        hint={dateHint(draft.date, day)}
        error={problems.date}
        value={draft.date}
        onChangeText={(date) => onChange({ date })}
        autoCorrect={false}
        testID="visit-date"
      />
      <ChoiceField
        label="Style"
        value={draft.style}
        choices={STYLES}
        onChange={(style) => onChange({ style })}
        testID="visit-style"
      />
      <ChoiceField
        label="Era"
        value={draft.era}
        choices={ERAS}
        onChange={(era) => onChange({ era })}
        testID="visit-era"
      />
    </>
  );
}

VisitFields.propTypes = {
  draft: PropTypes.object.isRequired,
  day: PropTypes.string,
  problems: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
