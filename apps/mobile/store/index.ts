import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { FLUSH, PERSIST, persistReducer, PURGE } from 'redux-persist';
import { accountStorage } from '@/device/accountStorage';
import { accountSlice } from './account';
import { api } from './api';
import { rememberedSlice } from './remembered';

const reducer = combineSlices(api, accountSlice, rememberedSlice);
type State = ReturnType<typeof reducer>;

/** Each account has a store of its own, so nothing cached for one can show to the next. */
export function createStore(accountId: string): Store {
  const whitelist = [accountSlice.name, rememberedSlice.name];
  return configureStore({
    reducer: persistReducer(
      { key: accountId, storage: accountStorage, whitelist, timeout: 0 },
      reducer,
    ),
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, PURGE] } }).concat(
        api.middleware,
      ),
  });
}

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch = useDispatch.withTypes<ThunkDispatch<State, unknown, UnknownAction>>();
