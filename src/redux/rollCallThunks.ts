import type { AxiosRequestConfig } from 'axios';

import type { AppThunk } from './rootReducer';

/** Syncs the selected site's roll call as the signed-in user. Returns a function that stops it. */
export function connectStaffRollCall(): AppThunk<() => void> {
  return (_dispatch, getState, { staffClient, staffRollCall }) => {
    async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
      return (await staffClient.request<Body>(config)).data;
    }

    const { user, site } = getState().session;
    if (user && site) {
      const getActorName = (): string => user.name;
      staffRollCall.startSync({ siteId: site.id, ownerId: user.id, getActorName, sendRequest });
    } else {
      // Covers a sign-out, an expired session and a session store that reopened empty.
      staffRollCall.erasePersonalData();
    }
    return staffRollCall.stopSync;
  };
}
