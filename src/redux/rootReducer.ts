import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/createServices';
import { baseApi } from './api/baseApi';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

export const rootReducer = combineSlices(baseApi, preferencesSlice, sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
