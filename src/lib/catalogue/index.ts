export type { Catalogue } from './catalogue';
export * from './use-catalogue';
export * from './use-scorecard-title';
