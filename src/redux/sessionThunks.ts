import { baseApi } from './api/baseApi';
import { type AuthResponse, generatedApi } from './api/generatedApi';
import type { AppThunk } from './rootReducer';
import {
  kioskExited,
  kioskStarted,
  signedIn,
  signedOut,
  type SignInReason,
  tokensReceived,
} from './slices/sessionSlice';

/** Rejects with an ApiError, leaving the user signed out, when the sites cannot be loaded. */
export function startSession({
  user,
  accessToken,
  refreshToken,
}: AuthResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { terminal }) => {
    dispatch(tokensReceived({ accessToken, refreshToken }));
    const sites = await dispatch(
      generatedApi.endpoints.listSites.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
    const pairedSite = sites.items.find(site => site.id === terminal.getState().site?.id);
    dispatch(signedIn({ user, site: pairedSite ?? sites.items[0] ?? null }));
  };
}

/** Erases the session and its cached data from this device. */
export function clearSession(reason?: SignInReason): AppThunk {
  return dispatch => {
    dispatch(signedOut(reason));
    dispatch(baseApi.util.resetApiState());
  };
}

/** Works offline: the server's copy of the session then ends when its refresh token expires. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const { tokens } = getState().session;
    dispatch(clearSession());
    if (tokens) {
      const refreshTokenRequest = { refreshToken: tokens.refreshToken };
      void dispatch(
        generatedApi.endpoints.logOut.initiate({ refreshTokenRequest }, { track: false }),
      );
    }
  };
}

/** Signs out first, because a lobby tablet must not hold an admin's token. */
export function startKiosk(): AppThunk {
  return dispatch => {
    dispatch(signOut());
    dispatch(kioskStarted());
  };
}

/** The pairing has its own store, which can be lost while the session still says "kiosk". */
export function exitUnpairedKiosk(): AppThunk {
  return (dispatch, getState, { terminal }) => {
    if (getState().session.isKioskActive && !terminal.getState().site) {
      dispatch(kioskExited());
    }
  };
}
