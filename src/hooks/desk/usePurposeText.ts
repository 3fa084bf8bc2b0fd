import { useTranslation } from 'react-i18next';

import { VISIT_PURPOSES } from '../../constants/visitPurposes';

/** Translates a preset purpose, and returns typed text unchanged. */
export function usePurposeText(): (purpose: string) => string {
  const { t } = useTranslation('desk');
  return purpose => {
    const preset = VISIT_PURPOSES.find(candidate => candidate === purpose);
    return preset ? t(`purposes.${preset}`) : purpose;
  };
}
