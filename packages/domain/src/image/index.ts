export * from './rgba-image';
