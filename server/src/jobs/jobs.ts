import { publishChanges } from '../catalogue/published/publish-changes';
import type { AppDependencies } from '../dependencies';
import type { Job } from './job-runner';
import { purgeDeletedAccounts, purgeExpiredRows } from './purge';

export function createJobs(dependencies: AppDependencies): Job[] {
  const { database } = dependencies;
  return [
    // GET /catalogue publishes too. This shows authors their errors when no phone is syncing.
    { name: 'publish-catalogue', cron: '* * * * *', run: () => publishChanges(database) },
    {
      name: 'purge-deleted-accounts',
      cron: '0 3 * * *',
      run: () => purgeDeletedAccounts(database),
    },
    { name: 'purge-expired-rows', cron: '30 3 * * *', run: () => purgeExpiredRows(database) },
  ];
}
