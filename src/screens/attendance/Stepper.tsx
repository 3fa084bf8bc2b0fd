import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';
import { useFontScale } from '../../themes/useFontScale';
import { useLayoutSize } from '../../themes/useLayoutSize';

interface StepperProps {
  text: string;
  /** The accessible names of the three buttons. */
  labels: { previous: string; choose: string; next: string };
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  onChoose: () => void;
  /** The open picker. */
  children?: ReactNode;
}

export function Stepper(props: StepperProps): ReactElement {
  const { text, labels, hasNext, onStep, onChoose, children } = props;
  const styles = useStyles();
  const { isTablet } = useLayoutSize();
  const fontScale = useFontScale();
  // The width does not follow the text, so the arrows stay under the finger while stepping.
  const size = isTablet ? { width: 236 * fontScale } : { flexGrow: 1, flexBasis: 168 * fontScale };
  return (
    <View style={[styles.stepper, size]}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={labels.previous}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={labels.choose}
        aria-valuetext={text}
        onPress={() => onChoose()}
        style={styles.value}
      >
        <Text variant="label" align="center">
          {text}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={labels.next}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.input,
  },
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
