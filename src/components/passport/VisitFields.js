import PropTypes from 'prop-types';
import { useState } from 'react';
import { ERAS } from '../../domain/passport/visitEras.js';
import { countOf, formatDate } from '../../utils/format.js';
import { TAKEAWAY_LIMIT, takeawayLength } from '../../domain/passport/takeaways.js';
import Button from '../common/Button.js';
import TextField from '../common/TextField.js';
import ChoiceField from './ChoiceField.js';

const TAKEAWAYS_AT_ONCE = 10;

/** Spells out a date typed in figures, since 3/4 could be meant either way round. */
function dateHint(typed, day) {
  if (!day) return 'Month, day and year';
  return formatDate(day) === typed ? undefined : `Read as ${formatDate(day)}`;
}

export default function VisitFields({ draft, day, styleChoices, problems, onChange }) {
  const [shown, setShown] = useState(TAKEAWAYS_AT_ONCE);
  const unshown = draft.takeaways.length - shown;
  const changeTakeaway = (changed, typed) =>
    onChange({ takeaways: draft.takeaways.map((old, index) => (index === changed ? typed : old)) });
  return (
    <>
      {draft.takeaways.slice(0, shown).map((takeaway, index) => (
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
      {unshown > 0 && (
        <Button
          label={`Show more (${countOf(unshown, 'other takeaway')})`}
          variant="plain"
          onPress={() => setShown(shown + TAKEAWAYS_AT_ONCE)}
        />
      )}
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
        choices={styleChoices}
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
  styleChoices: PropTypes.arrayOf(PropTypes.string).isRequired,
  problems: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
