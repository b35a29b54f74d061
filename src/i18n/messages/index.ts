export * from './calculate';
export * from './casework';
export * from './clients';
export * from './common';
export * from './deadlines';
export * from './register';
export * from './settings';
export * from './terms';
