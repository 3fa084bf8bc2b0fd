import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII, TOUCH_TARGET } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../text/Text';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  isDisabled?: boolean;
  /** Fills the free cell left of the zero. */
  accessory?: ReactNode;
}

export function Keypad({
  value,
  maxLength,
  onChange,
  isDisabled,
  accessory,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useLayoutSize();
  const rowStyle = [styles.row, isTablet && styles.tabletRow];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onChange((value + digit).slice(0, maxLength))}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="title" weight="medium">
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={rowStyle}>
          {Array.from(digits, renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key}>{accessory}</View>
        {renderDigit('0')}
        <Touchable
          aria-label={t('keypad.deleteDigit')}
          disabled={isDisabled}
          onPress={() => onChange(value.slice(0, -1))}
          onLongPress={() => onChange('')}
          style={styles.key}
        >
          <Icon icon={Delete} size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { alignSelf: 'stretch', gap: 12 },
  row: { flexDirection: 'row', gap: 12, height: TOUCH_TARGET.kiosk + 4 },
  tabletRow: { height: 84 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: RADII.full, backgroundColor: colors.input },
}));
