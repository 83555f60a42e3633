import type { User } from '@dlt/domain/contract/accounts';
import type { RegionInfo } from '@dlt/domain/contract/places';
import type { Language } from '@dlt/domain/language';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';
import { read, write } from './endpoints';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRegion: read(build, 'getRegion'),
    getMe: read(build, 'getMe', ['Me']),
    putMe: write(build, 'putMe', ['Me', 'Provider']),
    deleteMe: write(build, 'deleteMe'),
    closeOtherSessions: write(build, 'closeOtherSessions'),
    getPreferences: read(build, 'getPreferences', ['Preferences']),
    changePreferences: write(build, 'changePreferences', ['Preferences']),
    getMyProvider: read(build, 'getMyProvider', ['Provider']),
    changeTerms: write(build, 'changeTerms', ['Provider', 'Offers', 'Diary']),
  }),
});

export const {
  useGetRegionQuery,
  useGetMeQuery,
  usePutMeMutation,
  useDeleteMeMutation,
  useCloseOtherSessionsMutation,
  useGetPreferencesQuery,
  useChangePreferencesMutation,
  useGetMyProviderQuery,
  useChangeTermsMutation,
} = accountApi;

interface Account {
  region?: RegionInfo;
  me?: User;
  language?: Language;
}

const { getRegion, getMe, putMe, getPreferences, changePreferences } = accountApi.endpoints;

/** What the server last said of this account, persisted so that the app also opens offline. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: {} as Account,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(getRegion.matchFulfilled, (account, { payload }) => {
        account.region = payload;
      })
      .addMatcher(isAnyOf(getMe.matchFulfilled, putMe.matchFulfilled), (account, { payload }) => {
        account.me = payload;
      })
      .addMatcher(
        isAnyOf(getPreferences.matchFulfilled, changePreferences.matchFulfilled),
        (account, { payload }) => {
          account.language = payload.language;
        },
      ),
});
