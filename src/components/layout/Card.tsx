import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { ControlFillContext } from './controlFill';

interface CardProps extends Pick<ViewProps, 'aria-label' | 'children' | 'style' | 'testID'> {
  onPress?: () => void;
  isSelected?: boolean;
  /** Turn off for a card that holds list rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({
  onPress,
  isSelected,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  const content = (
    <ControlFillContext value="inputOnSurface">
      {children}
      {isSelected && <View style={styles.selection} />}
    </ControlFillContext>
  );
  return onPress ? (
    <Touchable
      {...viewProps}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { gap: 12, padding: 16 },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
