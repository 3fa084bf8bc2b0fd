import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII, TOUCH_TARGET } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { ErrorText } from '../feedback/ErrorText';
import { ControlLabel } from './ControlLabel';
import type { ControlLabelProps } from './ControlLabel';

interface CheckboxProps extends ControlLabelProps {
  value: boolean;
  onChange: (isChecked: boolean) => void;
  size?: keyof typeof TOUCH_TARGET;
  error?: string;
}

export function Checkbox({
  label,
  description,
  value,
  onChange,
  size = 'staff',
  error,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={description}
        onPress={() => onChange(!value)}
        style={[styles.row, { minHeight: TOUCH_TARGET[size] }]}
      >
        <View style={[styles.box, Boolean(error) && styles.invalidBox, value && styles.checkedBox]}>
          {value && <Icon icon={Check} color="onPrimary" />}
        </View>
        <ControlLabel label={label} description={description} />
      </Touchable>
      <ErrorText error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.badge,
    borderColor: colors.textMuted,
  },
  invalidBox: { borderColor: colors.danger },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
