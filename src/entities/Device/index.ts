export * from './lib/exemptPackages';
export * from './model/deviceSlice';
export * from './model/refreshDevice';
export * from './model/selectGuardStatus';
