export * from './authThunks';
export { selectIsOffline, useIsOffline } from './connectionSlice';
export * from './createStore';
export * from './hooks';
export * from './session';
