import { SIGN_IN_CODE_LENGTH } from '@homebell/domain';
import { corners, fonts, space, themedStyles, usePalette } from '@homebell/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import OtpCells from 'react-native-otp-textinput';

interface CodeCellsProps {
  onChange: (code: string) => void;
  isWrong: boolean;
}

export function CodeCells({ onChange, isWrong }: CodeCellsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const cells = useRef<OtpCells>(null);
  const entered = useRef('');

  // A pasted or autofilled code arrives in one cell, and the library doesn't spread it out.
  function spread(cellText: string) {
    const isWholeCode = cellText.length >= SIGN_IN_CODE_LENGTH;
    const code = (isWholeCode ? cellText : entered.current).slice(0, SIGN_IN_CODE_LENGTH);
    if (cellText.length > 1) cells.current?.setValue(code, isWholeCode);
    return code;
  }

  return (
    <OtpCells
      ref={cells}
      aria-label={t('signIn.code.label')}
      inputCount={SIGN_IN_CODE_LENGTH}
      maxLength={SIGN_IN_CODE_LENGTH}
      maxFontSizeMultiplier={1.4}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      selectTextOnFocus
      handleTextChange={(text) => (entered.current = text)}
      handleCellTextChange={(cellText) => onChange(spread(cellText))}
      tintColor={palette.action.strong}
      offTintColor={isWrong ? palette.danger.strong : palette.outline}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: corners.control,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fonts.extraBold,
    fontSize: 24,
    fontWeight: 'normal',
  },
}));
