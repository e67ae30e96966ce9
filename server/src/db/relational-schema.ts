// The tables and relations that `database.query` can read.
export * from './learner-relations';
export * from './schema/accounts';
export * from './schema/learner-history';
export * from './schema/learner-records';
