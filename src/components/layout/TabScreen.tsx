import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from './ScreenFrame';
import type { ScreenWidth } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';

interface TabScreenProps extends ScreenHeaderProps {
  width?: ScreenWidth;
  children: ReactNode;
}

export function TabScreen({
  width = 'wide',
  children,
  ...headerProps
}: TabScreenProps): ReactElement {
  return (
    <ScreenFrame width={width}>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenFrame>
  );
}
