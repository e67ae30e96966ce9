import { expect, it } from 'vitest';

import { configSchema, parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://caplamp:secret@db.example/caplamp',
  PUBLIC_URL: 'https://api.caplamp.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Caplamp <no-reply@caplamp.example>',
  LANGUAGE_MODEL_URL: 'http://models.example/v1',
  TRANSCRIBER_URL: 'http://speech.example/v1',
};

const parseVariables = (overrides) =>
  parseConfig(configSchema, { ...REQUIRED_VARIABLES, ...overrides });

it.each(Object.keys(REQUIRED_VARIABLES))('names the missing variable %s', (name) => {
  expect(() => parseVariables({ [name]: undefined })).toThrow(`${name} is not set`);
});

it('treats an empty variable as unset', () => {
  expect(parseVariables({ PORT: '' }).PORT).toBe(3000);
});

it('names an invalid variable without printing its value', () => {
  expect(() => parseVariables({ DATABASE_URL: 'mysql://root:secret@db.example' })).toThrow(
    /^Invalid configuration: DATABASE_URL is invalid: Expected a postgres:\/\/ URL$/,
  );
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseVariables({ PUBLIC_URL: 'https://mine.example/caplamp/' });
  expect(config.PUBLIC_URL).toBe('https://mine.example/caplamp');
});
