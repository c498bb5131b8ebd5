import EmptyState from '../common/EmptyState.js';
import ClearFiltersButton from './ClearFiltersButton.js';

export default function NothingFiltered() {
  return (
    <EmptyState icon="funnel-outline" title="No place here fits the filters">
      <ClearFiltersButton />
    </EmptyState>
  );
}
