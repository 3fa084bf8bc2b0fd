import { useTranslation } from 'react-i18next';

import type { VisitResponse } from '../../redux/api/generatedApi';
import { usePurposeText } from './usePurposeText';

interface VisitText {
  name: string;
  /** The company, or else the purpose, and the host. */
  summary: string;
}

export function useVisitText({ visitor, purpose, hostName }: VisitResponse): VisitText {
  const { t } = useTranslation('desk');
  const getPurposeText = usePurposeText();
  const host = hostName ?? t('removedHost');
  const subject = visitor.company ?? (purpose && getPurposeText(purpose));
  return {
    name: visitor.name ?? t('erasedVisitor'),
    summary: subject ? t('row.summary', { subject, host }) : t('detail.host', { host }),
  };
}
