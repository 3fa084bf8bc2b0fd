import { useEffect } from 'react';

import { baseApi, LIVE_QUERY_OPTIONS } from '../redux/api/baseApi';
import { useGetCurrentUserQuery, useListSitesQuery } from '../redux/api/generatedApi';
import { startLiveUpdates } from '../redux/api/liveUpdates';
import { connectStaffRollCall } from '../redux/rollCallThunks';
import { connectTerminalRollCall } from '../services/rollCall/terminalRollCall';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Runs the synchronisation that does not belong to one screen. */
export function useBackgroundSync(): void {
  const { terminal, terminalRollCall } = useServices();
  const dispatch = useAppDispatch();
  const siteId = useAppSelector(state => state.session.site?.id);

  // The queue keeps draining while an admin uses a paired tablet.
  useEffect(() => {
    terminal.start();
    return terminal.stop;
  }, [terminal]);

  useEffect(
    () => connectTerminalRollCall(terminal, terminalRollCall),
    [terminal, terminalRollCall],
  );
  useEffect(() => dispatch(connectStaffRollCall()), [dispatch, siteId]);
  useEffect(() => (siteId ? dispatch(startLiveUpdates()) : undefined), [dispatch, siteId]);

  // Android can unmount the app and keep its process; the cache's timers must not outlive it.
  useEffect(() => () => void dispatch(baseApi.util.resetApiState()), [dispatch]);

  // The session slice copies changes that another admin makes to the selected site or to the role.
  useGetCurrentUserQuery(undefined, { ...LIVE_QUERY_OPTIONS, skip: !siteId });
  useListSitesQuery(undefined, { skip: !siteId });
}
