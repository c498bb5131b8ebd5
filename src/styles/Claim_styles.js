import { border, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

// A panel reaches into the page's margin, so that its chips line up with those of the facts.
const panel = {
  marginLeft: -space.xs,
  paddingLeft: space.lg,
  paddingVertical: space.md,
  borderRadius: radius.control,
};

export const useStyles = themedStyles((colors) => ({
  claim: { gap: space.sm, marginRight: -space.xs },
  fact: {},
  inference: { ...panel, backgroundColor: colors.infoTint },
  question: { ...panel, borderWidth: border.thin, borderColor: colors.accent },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: space.xs },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
