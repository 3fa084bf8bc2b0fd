import { useTranslation } from 'react-i18next';

import type { MalformedCode } from '../../../hooks/visitor/useCodeEntry';
import type { InvitationLookupResult } from '../../../services/visit/invitationLookup';
import type { VisitLookupResult } from '../../../services/visit/visitCheckout';
import { usePinRejectionText } from '../../kiosk/pin/usePinRejectionText';

/** The error to show at the code field, if `result` is one. */
export function useCodeErrorText(
  prompt: 'invitation' | 'checkout',
  result: InvitationLookupResult | VisitLookupResult | MalformedCode | null,
  example?: string,
): string | undefined {
  const { t } = useTranslation('visitor');
  const lockText = usePinRejectionText('pin', result?.status === 'locked' ? result : null);
  switch (result?.status) {
    case 'malformed':
      return t(`${prompt}.malformed`, { example });
    case 'unknown':
      return t(`${prompt}.${result.isOffline ? 'unknownOffline' : 'unknown'}`);
    case 'closed':
      return t('checkout.closed');
    default:
      return lockText;
  }
}
