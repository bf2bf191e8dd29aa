export * from './forecast-area';
export * from './weather';
