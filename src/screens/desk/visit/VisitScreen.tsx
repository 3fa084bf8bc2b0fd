import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/feedback/QueryContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useErrorText } from '../../../hooks/useErrorText';
import { LIVE_QUERY_OPTIONS } from '../../../redux/api/baseApi';
import { useGetVisitQuery, type VisitResponse } from '../../../redux/api/generatedApi';
import { VisitDetail } from './VisitDetail';

/** `initialVisit` is the list's copy. It shows at once, and stays when the server is unreachable. */
type VisitScreenProps = StaticScreenProps<{ initialVisit: VisitResponse }>;

export function VisitScreen({ route }: VisitScreenProps): ReactElement {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { initialVisit } = route.params;
  const query = useGetVisitQuery({ id: initialVisit.id }, LIVE_QUERY_OPTIONS);
  return (
    <StackScreen title={t('detail.title')}>
      <QueryContent
        query={{ ...query, data: query.data ?? initialVisit }}
        getErrorText={useErrorText('desk')}
      >
        {visit => (
          <VisitDetail key={visit.id} visit={visit} onDecided={() => navigation.goBack()} />
        )}
      </QueryContent>
    </StackScreen>
  );
}
