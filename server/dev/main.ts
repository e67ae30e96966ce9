import { importContent } from '../src/catalogue/import/import-content';
import { migrateDatabase } from '../src/db/migrate';
import { CONTENT_DIRECTORY } from '../src/paths';
import { getRootCause } from '../src/root-cause';
import { startServer } from '../src/server';
import { loadDevConfig } from './config';
import { createDatabaseIfMissing } from './database-admin';
import { createDevDependencies } from './dependencies';
import { createDevApp } from './dev-app';
import { createTestLogins, TEST_LOGINS, TEST_PASSWORD } from './test-logins';

const config = loadDevConfig();

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  if (!(error instanceof Error)) throw error;
  const { message, code } = getRootCause(error);
  console.error(
    `Cannot open the database at DATABASE_URL (${message || String(code)}). Start PostgreSQL, or set DATABASE_URL in server/.env.`,
  );
  process.exit(1);
}
await migrateDatabase(config.DATABASE_URL);

const dependencies = createDevDependencies(config);
const { errors: contentErrors } = await importContent(dependencies.database, CONTENT_DIRECTORY);
for (const error of contentErrors) console.error(error);
await createTestLogins(dependencies.database);

dependencies.mailer.on('message', ({ to, code, link }) => {
  console.log(`E-mail to ${to}: code ${code}, link ${link}`);
});
await startServer(createDevApp(dependencies).fetch, dependencies, config.PORT);

console.log(`Caplamp API: ${dependencies.publicUrl}`);
console.log('Sign-in e-mails are printed here and not sent.');
for (const { email, description } of TEST_LOGINS) {
  console.log(`Test login: ${email}, password ${TEST_PASSWORD} (${description})`);
}
