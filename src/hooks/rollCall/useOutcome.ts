import { useTranslation } from 'react-i18next';

import type { RollCallSummary } from '../../redux/api/generatedApi';
import type { Tone } from '../../themes/theme';

export type RollCallCounts = Pick<RollCallSummary, 'personCount' | 'safeCount'>;

export function useOutcome({ personCount, safeCount }: RollCallCounts): {
  label: string;
  tone: Tone;
} {
  const { t } = useTranslation('rollCall');
  if (personCount === 0) {
    return { label: t('progress.nobodyListed'), tone: 'neutral' };
  }
  return safeCount < personCount
    ? { label: t('progress.missing', { count: personCount - safeCount }), tone: 'danger' }
    : { label: t('progress.allSafe'), tone: 'success' };
}
