import PropTypes from 'prop-types';
import Chip from '../common/Chip.js';
import Wrap from '../common/Wrap.js';

const SECTIONS = [
  { name: 'description', label: 'Description', icon: 'home-outline' },
  { name: 'significance', label: 'Significance', icon: 'ribbon-outline' },
];

/** A chip for each of the two sections that the nomination was found to have. */
export default function SectionJumps({ sections, onJump }) {
  const found = SECTIONS.filter(({ name }) => sections[name]);
  if (found.length === 0) return null;
  return (
    <Wrap>
      {found.map(({ name, label, icon }) => (
        <Chip
          key={name}
          label={label}
          icon={icon}
          aria-label={`Jump to ${label}`}
          onPress={() => onJump(sections[name])}
          testID={`jump-${name}`}
        />
      ))}
    </Wrap>
  );
}

SectionJumps.propTypes = {
  sections: PropTypes.object.isRequired,
  onJump: PropTypes.func.isRequired,
};
