import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useRollCallState } from '../../../hooks/rollCall/useRollCall';
import type { SiteResponse } from '../../../redux/api/generatedApi';
import type { RollCallService } from '../../../services/rollCall/rollCallService';
import { buildRoster, countSafe } from '../../../services/rollCall/roster';
import { EndButton } from './EndButton';
import { MarkingView } from './MarkingView';
import { StartView } from './StartView';

interface RollCallFrameProps {
  service: RollCallService;
  site: SiteResponse;
  /** Header actions of the view that offers to start a roll call. */
  startActions?: ReactNode;
}

export function RollCallFrame({ service, site, startActions }: RollCallFrameProps): ReactElement {
  const { t } = useTranslation(['rollCall', 'common']);
  const navigation = useNavigation();
  const state = useRollCallState(service);
  // An open roll call stays open when it ends, because this user may still be marking people.
  const [openPartId, setOpenPartId] = useState('');
  const rollCall = state.rollCall?.partIds.includes(openPartId) ? state.rollCall : null;
  if (state.rollCall?.isRunning && !rollCall) {
    setOpenPartId(state.rollCall.id);
  }
  const roster = useMemo(() => buildRoster(rollCall?.people ?? [], rollCall?.marks), [rollCall]);
  const viewProps = { service, state, timeZone: site.timeZone };

  const markingActions = rollCall?.isRunning ? (
    <EndButton
      key={openPartId}
      missingCount={roster.length - countSafe(roster)}
      onConfirm={service.endRollCall}
    />
  ) : (
    <Button size="small" label={t('common:actions.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <StackScreen
      width="wide"
      eyebrow={site.name}
      title={t('title')}
      actions={rollCall ? markingActions : startActions}
    >
      {rollCall ? (
        <MarkingView key={openPartId} {...viewProps} rollCall={rollCall} roster={roster} />
      ) : (
        <StartView {...viewProps} onOpenRollCall={setOpenPartId} />
      )}
    </StackScreen>
  );
}
