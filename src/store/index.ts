export { sessionEnded, sessionStarted } from './authSlice';
export * from './authThunks';
export * from './createStore';
export * from './hooks';
export * from './session';
