import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';
import { RADII, TOUCH_TARGET } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { useControlFill } from '../layout/controlFill';
import { Text } from '../text/Text';

interface ChipGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  size?: keyof typeof TOUCH_TARGET;
  /** Wraps onto further lines instead of scrolling sideways. */
  isWrapping?: boolean;
}

/** Exclusive choices: filters, or the segments of a screen. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  size = 'staff',
  isWrapping = false,
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  const controlFill = useControlFill();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapping && styles.wrappingGroup]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              size === 'kiosk' && styles.kioskChip,
              { backgroundColor: isSelected ? colors.text : controlFill },
            ]}
          >
            <Text
              variant={size === 'kiosk' ? 'bodyStrong' : 'label'}
              color={isSelected ? 'background' : 'text'}
            >
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return isWrapping ? (
    chips
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: 8 },
  wrappingGroup: { flexWrap: 'wrap' },
  chip: {
    minHeight: TOUCH_TARGET.staff,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADII.full,
  },
  kioskChip: { minHeight: TOUCH_TARGET.kiosk, paddingHorizontal: 20 },
});
