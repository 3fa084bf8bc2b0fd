import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/feedback/QueryContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useErrorText } from '../../../hooks/useErrorText';
import { useListAllInvitationsQuery } from '../../../redux/api/deskApi';
import type { InvitationResponse } from '../../../redux/api/generatedApi';
import { InvitationDetail } from './InvitationDetail';

type InvitationScreenProps = StaticScreenProps<{ initialInvitation: InvitationResponse }>;

export function InvitationScreen({ route }: InvitationScreenProps): ReactElement {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { initialInvitation } = route.params;
  const query = useListAllInvitationsQuery({ siteId: initialInvitation.siteId });
  return (
    <StackScreen title={t('invitation.title')}>
      <QueryContent
        query={{ ...query, data: query.data ?? [] }}
        getErrorText={useErrorText('desk')}
      >
        {invitations => (
          <InvitationDetail
            invitation={
              invitations.find(({ id }) => id === initialInvitation.id) ?? initialInvitation
            }
            onErased={() => navigation.goBack()}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
