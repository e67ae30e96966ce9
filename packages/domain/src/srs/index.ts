export * from './card';
export * from './card-events';
export * from './due-cards';
