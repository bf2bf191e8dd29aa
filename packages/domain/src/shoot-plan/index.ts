export * from './shoot-plan';
