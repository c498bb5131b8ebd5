import PropTypes from 'prop-types';
import { useState } from 'react';
import { unfinishedAmong } from '../../domain/offline/packs.js';
import { useKept } from '../../hooks/offline/useKept.js';
import { usePack } from '../../hooks/offline/usePack.js';
import Chip from '../common/Chip.js';
import { placeShape } from '../place/placeShape.js';
import OfflineSheet from './OfflineSheet.js';

function lookOf({ job, isStarted, isWhole }) {
  if (job?.progress.question)
    return { label: 'Download needs your answer', icon: 'help-circle-outline' };
  if (job) return { label: 'Downloading…', icon: 'cloud-download-outline' };
  if (!isStarted) return { label: 'Download for offline', icon: 'cloud-download-outline' };
  return isWhole
    ? { label: 'Downloaded', icon: 'cloud-done-outline' }
    : { label: 'Finish download', icon: 'cloud-download-outline' };
}

/** Keeps the nominations and photographs of a list or town on the phone. `id` names the download. */
export default function OfflineButton({ id, title, places }) {
  const [isOpen, setIsOpen] = useState(false);
  const pack = usePack(id);
  const isStarted = useKept(({ packs }) => id in packs);
  const isWhole = useKept((contents) => unfinishedAmong(contents, id, places).length === 0);
  return (
    <>
      <Chip
        {...lookOf({ job: pack.job, isStarted, isWhole })}
        onPress={() => setIsOpen(true)}
        testID="offline"
      />
      {isOpen && (
        <OfflineSheet
          id={id}
          title={title}
          places={places}
          pack={pack}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

OfflineButton.propTypes = {
  id: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  places: PropTypes.arrayOf(placeShape).isRequired,
};
