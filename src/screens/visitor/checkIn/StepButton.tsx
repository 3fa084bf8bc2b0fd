import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { useLayoutSize } from '../../../themes/useLayoutSize';

type StepButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'isLoading'>;

/** The main action of a check-in step: full width on a phone, and at the right on a tablet. */
export function StepButton(props: StepButtonProps): ReactElement {
  const { isTablet } = useLayoutSize();
  return <Button {...props} size="kiosk" style={isTablet && styles.tabletButton} />;
}

const styles = StyleSheet.create({
  tabletButton: { alignSelf: 'flex-end', minWidth: 240 },
});
