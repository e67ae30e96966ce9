export * from './generate-plan';
export * from './tasks';
