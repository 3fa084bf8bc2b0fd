import { useEffect } from 'react';

import { useListSitesQuery } from '../redux/api/generatedApi';
import { startLiveUpdates } from '../redux/api/liveUpdates';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Runs the synchronisation that does not belong to one screen. */
export function useBackgroundSync(): void {
  const { terminal } = useServices();
  const dispatch = useAppDispatch();
  const siteId = useAppSelector(state => state.session.site?.id);

  // The queue keeps draining while an admin uses a paired tablet.
  useEffect(() => {
    terminal.start();
    return terminal.stop;
  }, [terminal]);

  useEffect(() => (siteId ? dispatch(startLiveUpdates()) : undefined), [dispatch, siteId]);

  // The session slice copies changes that another admin makes to the selected site.
  useListSitesQuery(undefined, { skip: !siteId });
}
