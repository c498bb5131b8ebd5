import { LEFT_OUT_LABELS } from '../../data/aboutText.js';
import { useAboutRegister } from '../../hooks/settings/useAboutRegister.js';
import { formatCount, formatDate } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import Entry from './Entry.js';
import Figures from './Figures.js';

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

function caveatOf({ sample, official }) {
  if (sample) return 'This is a small sample, not the register';
  return official ? null : 'This is an unofficial copy of the register';
}

export default function AboutCard() {
  const about = useAboutRegister();
  const { title, asOf, note, counts, leftOut } = about;
  const caveat = caveatOf(about);
  const leftOutFigures = Object.entries(LEFT_OUT_LABELS)
    .filter(([reason]) => leftOut[reason] > 0)
    .map(([reason, label]) => [label, formatCount(leftOut[reason])]);

  return (
    <Card title="About the data" testID="about-the-data">
      <AppText variant="name">{title}</AppText>
      {caveat && <Notice title={caveat} detail={note} />}
      {!caveat && note ? <AppText color="muted">{note}</AppText> : null}
      <Figures
        figures={{
          'As of': ISO_DATE.test(asOf) ? formatDate(asOf) : asOf,
          Places: formatCount(counts.places),
          'National Historic Landmarks': formatCount(counts.landmarks),
          'Historic districts': formatCount(counts.districts),
          'With a pin on the map': formatCount(counts.mapped),
          'States and territories': formatCount(counts.regions),
        }}
      />
      <Entry title="What is excluded">
        Restricted and sensitive sites that the Park Service withholds, most of them archaeological;
        places removed from the register; and places outside the states and territories.
      </Entry>
      {leftOutFigures.length > 0 && <Figures figures={Object.fromEntries(leftOutFigures)} />}
    </Card>
  );
}
