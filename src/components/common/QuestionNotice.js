import PropTypes from 'prop-types';
import Button from './Button.js';
import Notice from './Notice.js';
import Wrap from './Wrap.js';

/**
 * What long work waits to be told, from `askUser`. It is no sheet, since it can come at any moment
 * and iOS shows only one. Children are further actions.
 */
export default function QuestionNotice({ question, testID, children }) {
  return (
    <Notice title={question.title} detail={question.detail} testID={`${testID}-question`}>
      <Wrap>
        {question.choices.map(({ id, label }) => (
          <Button
            key={id}
            label={label}
            variant="outlined"
            onPress={() => question.answer(id)}
            testID={`${testID}-choice-${id}`}
          />
        ))}
        {children}
      </Wrap>
    </Notice>
  );
}

QuestionNotice.propTypes = {
  question: PropTypes.object.isRequired,
  testID: PropTypes.string.isRequired,
  children: PropTypes.node,
};
