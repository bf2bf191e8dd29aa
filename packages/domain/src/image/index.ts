export * from './box';
export * from './linear-color';
export * from './rgba-image';
