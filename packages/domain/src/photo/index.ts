export * from './photo-capture';
export * from './photo-metadata';
export * from './warmth';
