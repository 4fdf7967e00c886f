import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {readBankAsset} from './generated/bank';
import {composeApp} from './src/app/composeApp';
import NativeGuardBridge from './src/shared/native/NativeGuardBridge';
import {createNotifeeNotifier} from './src/shared/native/notifeeNotifier';

// The accessibility service evaluates this file with no Activity, so the guard starts here.
const {MainRoot, WallRoot} = composeApp({
  bridge: NativeGuardBridge,
  clock: NativeGuardBridge,
  notifier: createNotifeeNotifier(),
  storage: createAsyncStorage('seyag'),
  random: Math.random,
  readBankAsset,
});

AppRegistry.registerComponent('Seyag', () => MainRoot);
AppRegistry.registerComponent('SeyagWall', () => WallRoot);
