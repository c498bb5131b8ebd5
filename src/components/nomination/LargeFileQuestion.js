import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import ConfirmSheet from '../common/ConfirmSheet.js';

/** Asks a download's `question`, if it has one. Of the screens that share it, only the top one asks. */
export default function LargeFileQuestion({ question }) {
  const isFocused = useIsFocused();
  if (!question || !isFocused) return null;
  return (
    <ConfirmSheet
      title={question.title}
      detail={question.detail}
      confirmLabel="Download"
      cancelLabel="Not now"
      onConfirm={() => question.answer('download')}
      onCancel={() => question.answer('decline')}
    />
  );
}

LargeFileQuestion.propTypes = { question: PropTypes.object };
