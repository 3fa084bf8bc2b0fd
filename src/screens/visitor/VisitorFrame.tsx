import type { ReactElement } from 'react';

import { KioskScreen, type KioskScreenProps } from '../../components/layout/KioskScreen';
import { IdleSheet } from '../../components/sheets/IdleSheet';
import type { IdleTimeout } from '../../hooks/kiosk/useIdleTimeout';

interface VisitorFrameProps extends Omit<KioskScreenProps, 'onTouch'> {
  idleTimeout: IdleTimeout;
  /** The idle prompt replaces it, because iOS presents one modal at a time. */
  sheet?: ReactElement | null;
}

/** A kiosk screen that shows the idle prompt before `idleTimeout` expires. */
export function VisitorFrame({
  idleTimeout: { remainingSeconds, resetTimer },
  sheet,
  children,
  ...screenProps
}: VisitorFrameProps): ReactElement {
  return (
    <KioskScreen {...screenProps} onTouch={resetTimer}>
      {children}
      {remainingSeconds === null ? (
        sheet
      ) : (
        <IdleSheet remainingSeconds={remainingSeconds} onContinue={resetTimer} />
      )}
    </KioskScreen>
  );
}
