import pg from 'pg';

import { runWithClient } from '../src/db/client';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runWithClient(maintenanceUrl, (client) => client.query(statement));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${getDatabaseIdentifier(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

export function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  return runMaintenanceStatement(
    targetUrl,
    `create database ${getDatabaseIdentifier(targetUrl)} template ${getDatabaseIdentifier(sourceUrl)}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `drop database if exists ${getDatabaseIdentifier(databaseUrl)}`,
  );
}
