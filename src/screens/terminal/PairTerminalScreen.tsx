import { type ReactElement, useState } from 'react';

import { useTerminalValue } from '../../hooks/terminal/useTerminalState';
import { useCurrentSite } from '../../hooks/useSession';
import { KioskStart } from './KioskStart';
import { PairingForm } from './PairingForm';

export function PairTerminalScreen(): ReactElement {
  const site = useCurrentSite();
  const pairedSite = useTerminalValue('site');
  const [step, setStep] = useState<'initial' | 'pairingAgain' | 'newlyPaired'>('initial');
  return pairedSite?.id === site.id && step !== 'pairingAgain' ? (
    <KioskStart isAutomatic={step === 'newlyPaired'} onPairAgain={() => setStep('pairingAgain')} />
  ) : (
    <PairingForm onPaired={() => setStep('newlyPaired')} />
  );
}
