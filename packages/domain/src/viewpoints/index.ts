export * from './subject';
export * from './viewpoints';
