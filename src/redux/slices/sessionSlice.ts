import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tokens } from '../../services/api/staffClient';
import { generatedApi, type SiteResponse, type UserResponse } from '../api/generatedApi';

export type SignInReason = 'sessionExpired' | 'terminalRevoked';

export interface SessionState {
  /** Empty until an address has been entered. It is kept after sign-out. */
  serverUrl: string;
  tokens: Tokens | null;
  user: UserResponse | null;
  /** Stored whole, so that staff screens open without a network. */
  site: SiteResponse | null;
  isPairingOffered: boolean;
  isKioskActive: boolean;
  /** Why the sign-in screen opened without the user asking for it. */
  signInReason: SignInReason | null;
}

const initialState: SessionState = {
  serverUrl: '',
  tokens: null,
  user: null,
  site: null,
  isPairingOffered: false,
  isKioskActive: false,
  signInReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverUrlChanged(state, action: PayloadAction<string>) {
      state.serverUrl = action.payload;
      // Tokens of an unfinished sign-in must not reach another server.
      state.tokens = null;
    },
    tokensReceived(state, action: PayloadAction<Tokens>) {
      state.tokens = action.payload;
    },
    signedIn(state, action: PayloadAction<{ user: UserResponse; site: SiteResponse | null }>) {
      return { ...state, ...action.payload, signInReason: null };
    },
    signedOut(state, action: PayloadAction<SignInReason | undefined>) {
      return { ...initialState, serverUrl: state.serverUrl, signInReason: action.payload ?? null };
    },
    firstSiteCreated(state, action: PayloadAction<SiteResponse>) {
      state.site = action.payload;
      state.isPairingOffered = true;
    },
    pairingOfferClosed(state) {
      state.isPairingOffered = false;
    },
    siteSelected(state, action: PayloadAction<SiteResponse>) {
      state.site = action.payload;
    },
    kioskStarted(state) {
      return { ...initialState, serverUrl: state.serverUrl, isKioskActive: true };
    },
    kioskExited(state, action: PayloadAction<SignInReason | undefined>) {
      state.isKioskActive = false;
      state.signInReason = action.payload ?? null;
    },
  },
  extraReducers: builder => {
    const { getCurrentUser, listSites, updateSite } = generatedApi.endpoints;
    builder
      .addMatcher(getCurrentUser.matchFulfilled, (state, { payload }) => {
        if (payload.id === state.user?.id) {
          state.user = payload;
        }
      })
      .addMatcher(listSites.matchFulfilled, (state, { payload }) => {
        state.site = payload.items.find(site => site.id === state.site?.id) ?? state.site;
      })
      .addMatcher(updateSite.matchFulfilled, (state, { payload }) => {
        if (payload.id === state.site?.id) {
          state.site = payload;
        }
      });
  },
});

export const {
  serverUrlChanged,
  tokensReceived,
  signedIn,
  signedOut,
  firstSiteCreated,
  pairingOfferClosed,
  siteSelected,
  kioskStarted,
  kioskExited,
} = sessionSlice.actions;
