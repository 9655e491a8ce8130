import { corners, space } from '../../theme/tokens.ts';
import { themedStyles } from '../../theme/use-palette.ts';

export const useBoxStyles = themedStyles((palette) => ({
  box: {
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md,
  },
  focused: { borderColor: palette.action.strong, boxShadow: `0 0 0 1px ${palette.action.strong}` },
  wrong: { borderColor: palette.danger.strong, boxShadow: `0 0 0 1px ${palette.danger.strong}` },
}));
