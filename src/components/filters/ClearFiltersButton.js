import { useFilters } from '../../hooks/filters/useFilters.js';
import Button from '../common/Button.js';

/** The way out of a list that the filters have emptied. With none on, it shows nothing. */
export default function ClearFiltersButton() {
  const { isFiltered, clearFilters } = useFilters();
  if (!isFiltered) return null;
  return <Button label="Clear filters" variant="outlined" onPress={clearFilters} />;
}
