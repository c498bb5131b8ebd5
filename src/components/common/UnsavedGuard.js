import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { use, useImperativeHandle, useState } from 'react';
import ConfirmNotice from './ConfirmNotice.js';
import { SheetGuard } from './Sheet.js';

/** Wraps a form in a Sheet. While `isActive`, closing the sheet or its screen asks `question` first. */
export default function UnsavedGuard({ isActive, question, children }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const hold = (leave) => setHeld({ leave });
  useImperativeHandle(use(SheetGuard), () => (isActive ? hold : null));
  usePreventRemove(isActive, ({ data }) => hold(() => navigation.dispatch(data.action)));
  if (!held) return children;
  // In the form's place, so that neither the keyboard nor large text can hide it.
  return (
    <ConfirmNotice
      {...question}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={held.leave}
      onCancel={() => setHeld(null)}
      testID="discard"
    />
  );
}

UnsavedGuard.propTypes = {
  isActive: PropTypes.bool.isRequired,
  question: PropTypes.object.isRequired,
  children: PropTypes.node,
};
