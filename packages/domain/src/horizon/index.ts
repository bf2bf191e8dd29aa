export * from './horizon-profile';
export * from './sight-line';
