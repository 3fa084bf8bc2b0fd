import { useTranslation } from 'react-i18next';

import { useLockText } from '../../../hooks/kiosk/useLockText';
import type { MalformedCode } from '../../../hooks/visitor/useCodeEntry';
import type { InvitationLookupResult } from '../../../services/visit/invitationLookup';
import type { VisitLookupResult } from '../../../services/visit/visitCheckout';

/** The error to show at the code field, if `result` is one. */
export function useCodeErrorText(
  prompt: 'invitation' | 'checkout',
  result: InvitationLookupResult | VisitLookupResult | MalformedCode | null,
  example?: string,
): string | undefined {
  const { t } = useTranslation('visitor');
  const getLockText = useLockText();
  switch (result?.status) {
    case 'malformed':
      return t(`${prompt}.malformed`, { example });
    case 'unknown':
      return t(`${prompt}.${result.isOffline ? 'unknownOffline' : 'unknown'}`);
    case 'closed':
      return t('checkout.closed');
    case 'locked':
      return getLockText(result);
    default:
      return undefined;
  }
}
