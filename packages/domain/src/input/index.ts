export * from './parse-coordinates';
export * from './parse-decimal';
export * from './typed-text';
