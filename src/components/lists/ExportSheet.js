import PropTypes from 'prop-types';
import { useExportPlaces } from '../../hooks/lists/useExportPlaces.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';

export default function ExportSheet({ title, getPlaces, onClose }) {
  const { count, pinCount, sharing } = useExportPlaces(title, getPlaces);
  const offering = (format, places) => ({
    variant: 'outlined',
    disabled: places === 0 || sharing.isPending,
    busy: sharing.isPending && sharing.variables === format,
    onPress: () => sharing.mutate(format, { onSuccess: onClose }),
    testID: `export-${format}`,
  });
  return (
    <Sheet title={`Export ${countOf(count, 'place')}`} onClose={onClose} testID="export-sheet">
      <AppText color="muted">{title}</AppText>
      {pinCount < count && (
        <Notice
          title={`${countOf(count - pinCount, 'place has', 'places have')} no pin`}
          detail="A place with no pin is left out of the GPX file. The CSV file lists it without coordinates."
        />
      )}
      <Button
        label="GPX, for a maps app or a car"
        icon="map-outline"
        {...offering('gpx', pinCount)}
      />
      <Button label="CSV, for a spreadsheet" icon="grid-outline" {...offering('csv', count)} />
      {sharing.error && (
        <Notice tone="danger" title="Nothing was exported" detail={sharing.error.message} />
      )}
    </Sheet>
  );
}

ExportSheet.propTypes = {
  title: PropTypes.string.isRequired,
  getPlaces: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
