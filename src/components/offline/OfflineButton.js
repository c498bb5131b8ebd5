import PropTypes from 'prop-types';
import { useState } from 'react';
import { unfinishedAmong } from '../../domain/offline/packs.js';
import { useKept } from '../../hooks/offline/useKept.js';
import { usePack } from '../../hooks/offline/usePack.js';
import ToolChip from '../common/ToolChip.js';
import { placeShape } from '../place/placeShape.js';
import OfflineSheet from './OfflineSheet.js';

const LOOKS = {
  none: { label: 'Download for offline', shortLabel: 'Download' },
  running: { label: 'Downloading…', shortLabel: 'Loading…' },
  asking: { label: 'Download needs you', shortLabel: 'Needs you', icon: 'help-circle-outline' },
  partial: { label: 'Finish download', shortLabel: 'Finish' },
  whole: { label: 'Available offline', shortLabel: 'Offline', icon: 'cloud-done-outline' },
};

function lookOf({ job, isStarted, isWhole }) {
  if (job) return job.progress.question ? LOOKS.asking : LOOKS.running;
  if (!isStarted) return LOOKS.none;
  return isWhole ? LOOKS.whole : LOOKS.partial;
}

/** Keeps the nominations and photographs of a list or town on the phone. `id` names the download. */
export default function OfflineButton({ id, title, places }) {
  const [isOpen, setIsOpen] = useState(false);
  const pack = usePack(id);
  const isStarted = useKept(({ packs }) => id in packs);
  const isWhole = useKept((contents) => unfinishedAmong(contents, id, places).length === 0);
  return (
    <>
      <ToolChip
        icon="cloud-download-outline"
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
