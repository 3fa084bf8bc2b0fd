import type { ViewStyle } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { useControlFill } from '../layout/controlFill';

/** The filled box shared by text, select and date fields. */
export function useFieldBoxStyle(isFocused: boolean, error: string | undefined): ViewStyle {
  const { colors } = useTheme();
  const backgroundColor = useControlFill();
  const validBorderColor = isFocused ? colors.primaryText : backgroundColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    borderWidth: 1.5,
    borderRadius: RADII.input,
    borderColor: error ? colors.danger : validBorderColor,
    backgroundColor,
  };
}
