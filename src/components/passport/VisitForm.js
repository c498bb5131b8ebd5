import { useState } from 'react';
import { useVisitForm } from '../../hooks/passport/useVisitForm.js';
import { formatDate } from '../../utils/format.js';
import Button from '../common/Button.js';
import ConfirmSheet from '../common/ConfirmSheet.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import VisitedPlace from './VisitedPlace.js';
import VisitFields from './VisitFields.js';
import { visitShape } from './visitShape.js';

export default function VisitForm({ visit }) {
  const form = useVisitForm(visit);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  function remove() {
    setIsAskingToDelete(false);
    form.remove();
  }
  return (
    <Page hero={<VisitedPlace visit={visit} />}>
      <VisitFields
        draft={form.draft}
        day={form.day}
        styleChoices={form.styleChoices}
        problems={form.problems}
        onChange={form.change}
      />
      {form.error && (
        <Notice tone="danger" title="The visit was not changed" detail={form.error.message} />
      )}
      <Button label="Save" busy={form.isSaving} onPress={form.save} testID="save-visit" />
      <Button
        label="Delete visit"
        variant="danger"
        onPress={() => setIsAskingToDelete(true)}
        testID="delete-visit"
      />
      {isAskingToDelete && (
        <ConfirmSheet
          title="Delete this visit?"
          detail={`${visit.placeName}, ${formatDate(visit.day)}. Its takeaway is deleted with it.`}
          confirmLabel="Delete"
          destructive
          onConfirm={remove}
          onCancel={() => setIsAskingToDelete(false)}
        />
      )}
      {form.exit && (
        <ConfirmSheet
          title="Discard your changes?"
          detail="What you changed in this visit has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={form.exit.allow}
          onCancel={form.exit.cancel}
        />
      )}
    </Page>
  );
}

VisitForm.propTypes = { visit: visitShape.isRequired };
