import PropTypes from 'prop-types';
import { useState } from 'react';
import IconButton from '../common/IconButton.js';

/** Offers places as GPX or CSV. `getPlaces` gives their row summaries, and is called on a tap. */
export default function ExportButton({ title, getPlaces, ...controlProps }) {
  const [isOpen, setIsOpen] = useState(false);
  // Loaded on a tap, so that no list waits for the libraries that write the files.
  const ExportSheet = isOpen && require('./ExportSheet.js').default;
  return (
    <>
      <IconButton
        label="Export"
        icon="share-outline"
        onPress={() => setIsOpen(true)}
        testID="export-places"
        {...controlProps}
      />
      {isOpen && (
        <ExportSheet title={title} getPlaces={getPlaces} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

ExportButton.propTypes = {
  title: PropTypes.string.isRequired,
  getPlaces: PropTypes.func.isRequired,
};
