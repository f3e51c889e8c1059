export * from './api';
export * from './apiError';
export * from './cacheTags';
export * from './errorMessages';
export * from './fieldErrors';
export * from './generated/endpoints';
export * from './saveRecord';
export * from './usePagedList';
