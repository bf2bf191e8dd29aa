export * from './horizon-profile';
