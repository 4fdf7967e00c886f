import {createSelector} from '@reduxjs/toolkit';
import {useDeferredValue, useEffect, useMemo} from 'react';
import {isExemptPackage, refreshAppList} from '../../../entities/Device';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {buildAppIndex, searchApps} from '../lib/searchApps';

const selectAppIndex = createSelector(
  (state: RootState) => state.device.launchableApps,
  (state: RootState) => state.device.systemPackages,
  (apps, systemPackages) =>
    buildAppIndex(
      Object.values(apps).filter(({packageName}) => !isExemptPackage(packageName, systemPackages)),
    ),
);

/** The apps that can be guarded and match `query`. */
export function useAppSearch(query: string): LaunchableApp[] {
  const dispatch = useAppDispatch();
  const index = useAppSelector(selectAppIndex);
  const isListStale = useAppSelector(state => state.device.appListStatus === 'stale');
  const deferredQuery = useDeferredValue(query);
  useEffect(() => {
    if (isListStale) {
      dispatch(refreshAppList());
    }
  }, [isListStale, dispatch]);
  return useMemo(() => searchApps(index, deferredQuery), [index, deferredQuery]);
}
