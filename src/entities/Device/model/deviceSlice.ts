import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  ForegroundEvent,
  LaunchableApp,
  PackageEvent,
  PermissionState,
  SettingsScreenEvent,
  SystemPackages,
} from '../../../shared/native/guardBridge';

/** What the native side last reported. Never stored. */
export interface Device {
  permissions: PermissionState;
  systemPackages: SystemPackages;
  foreground: ForegroundEvent;
  settingsScreen: SettingsScreenEvent['kind'];
  /** Keyed by package name. */
  launchableApps: Record<string, LaunchableApp>;
  appListStatus: 'stale' | 'ready' | 'failed';
}

const initialState: Device = {
  permissions: {service: false, usage: false, overlay: false, notifications: false, battery: false},
  systemPackages: {own: '', launchers: [], dialers: [], settings: []},
  foreground: {packageName: null, adjacentPackages: []},
  settingsScreen: 'none',
  launchableApps: {},
  appListStatus: 'stale',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    permissionsRead(device, {payload}: PayloadAction<PermissionState>) {
      device.permissions = payload;
    },
    systemPackagesRead(device, {payload}: PayloadAction<SystemPackages>) {
      device.systemPackages = payload;
    },
    foregroundChanged(device, {payload}: PayloadAction<ForegroundEvent>) {
      device.foreground = payload;
      device.settingsScreen = 'none';
    },
    settingsScreenMatched(device, {payload}: PayloadAction<SettingsScreenEvent>) {
      device.settingsScreen = payload.kind;
    },
    appsListed(device, {payload}: PayloadAction<Device['launchableApps']>) {
      device.launchableApps = payload;
      device.appListStatus = 'ready';
    },
    packageChanged(device, _action: PayloadAction<PackageEvent>) {
      device.appListStatus = 'stale';
    },
    appListFailed(device) {
      device.appListStatus = 'failed';
    },
  },
});

export const {
  permissionsRead,
  systemPackagesRead,
  foregroundChanged,
  settingsScreenMatched,
  appsListed,
  appListFailed,
  packageChanged,
} = deviceSlice.actions;
