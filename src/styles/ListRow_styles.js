import { border, column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const ICON_WELL = 38;
const NARROWEST_TEXT = '60%';

export const useStyles = themedStyles((colors) => ({
  row: {
    ...column,
    borderBottomWidth: border.thin,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md + space.xxs,
  },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  besideAction: { flex: 1, paddingRight: 0, paddingVertical: space.md },
  icon: {
    width: ICON_WELL,
    height: ICON_WELL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  ticked: { backgroundColor: colors.successTint },
  // With large text the value drops beneath the title instead of squeezing it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_TEXT, gap: space.xxs },
}));
