import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../themes/useLayoutSize';
import { Text } from './Text';

interface KioskHeadingProps {
  title: string;
  message?: string;
  isCentered?: boolean;
}

/** A title and an instruction, sized to be read at arm's length. */
export function KioskHeading({
  title,
  message,
  isCentered = true,
}: KioskHeadingProps): ReactElement {
  const { isTablet } = useLayoutSize();
  const align = isCentered ? 'center' : undefined;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={isTablet ? 'display' : 'title'} align={align}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant={isTablet ? 'lead' : 'body'} color="textMuted" align={align}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', gap: 4 },
});
