import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../../components/layout/StackScreen';
import { useCurrentSite } from '../../../hooks/useSession';

export function ImportFrame(props: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <StackScreen
      {...props}
      width="form"
      eyebrow={useCurrentSite().name}
      title={t('import.title')}
    />
  );
}
