import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import ConfirmSheet from '../common/ConfirmSheet.js';

/** Providers show a key once, so one that was pasted is not dropped without a question. */
export default function UnsavedKeyGuard({ isActive }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Leave without saving the key?"
      detail="The key that you entered has not been saved."
      confirmLabel="Leave"
      cancelLabel="Stay"
      destructive
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}

UnsavedKeyGuard.propTypes = { isActive: PropTypes.bool.isRequired };
