// Follows "Server" in docs/release.md, in a directory that has none of the source.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import {
  buildRolePlayResult,
  createRolePlayState,
  getAnswerNode,
  getPhase,
  planModelRequests,
  reduceRolePlay,
} from '@caplamp/domain/roleplay';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { loadDevConfig } from '../../dev/config';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database-admin';
import { createCourse } from '../../dev/history/course';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/test-logins';
import { getTimestamp } from '../../src/clock';
import { generateTestDatabaseUrl } from '../database-url';
import { sendRequest } from '../http-client';
import { respondWithJson, startModelServer } from '../model-server';
import { createOperation } from '../operations';
import { startServerProcess } from '../server-process';

const MODEL_SCORE = 87;
const databaseUrl = generateTestDatabaseUrl(loadDevConfig().DATABASE_URL);
let releaseDirectory;

function runNpm(directory, ...npmArguments) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return promisify(execFile)('npm', npmArguments, { cwd: directory, env });
}

beforeAll(async () => {
  releaseDirectory = await mkdtemp(path.join(tmpdir(), 'caplamp-release-'));
  await runNpm('.', 'run', 'build');
  for (const name of ['dist', 'migrations', 'content', 'package.json', 'package-lock.json']) {
    await cp(name, path.join(releaseDirectory, name), { recursive: true });
  }
  await runNpm(releaseDirectory, 'ci', '--omit=dev', '--prefer-offline', '--no-audit');
  await createDatabaseIfMissing(databaseUrl);
  await runNpm(releaseDirectory, 'run', 'db:migrate');
  await runNpm(releaseDirectory, 'run', 'catalogue:import');
});

afterAll(async () => {
  await rm(releaseDirectory, { recursive: true });
  await dropDatabase(databaseUrl);
});

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await PostalMime.parse(await buffer(stream)));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, messages };
}

/** The model servers answer with the current values of `script`. */
async function startDeployment() {
  const script = { transcript: '', intent: '' };
  const smtpServer = await startSmtpServer();
  const transcriber = await startModelServer((response) =>
    respondWithJson({ text: script.transcript })(response),
  );
  const languageModel = await startModelServer((response) => {
    const reply = {
      intent: script.intent,
      violatedRuleIds: [],
      score: MODEL_SCORE,
      maintain: [],
      correct: [],
    };
    const message = { content: JSON.stringify(reply) };
    respondWithJson({ choices: [{ finish_reason: 'stop', message }] })(response);
  });
  const server = await startServerProcess({
    directory: releaseDirectory,
    nodeArguments: ['dist/main.js'],
    environment: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      LANGUAGE_MODEL_URL: languageModel.url,
      TRANSCRIBER_URL: transcriber.url,
    },
  });
  return { ...server, script, messages: smtpServer.messages };
}

/** Returns a function that sends a request as the new learner and expects status 200. */
async function signInByEmail({ baseUrl, messages }) {
  const email = 'ana@caplamp.test';
  await sendRequest('POST', `${baseUrl}/auth/email-link`, { body: { email, language: 'en' } });
  await expect.poll(() => messages).toHaveLength(1);
  const [code] = /^\d{6}$/m.exec(messages[0].text);
  const { token } = (await sendRequest('POST', `${baseUrl}/auth/verify`, { body: { email, code } }))
    .body;

  return async function callApi(method, route, body, headers) {
    const response = await sendRequest(method, baseUrl + route, { token, body, headers });
    expect(response, route).toMatchObject({ status: 200 });
    return response.body;
  };
}

async function speakModelPhrase({ callApi, script, content }, state) {
  const node = getAnswerNode(content.scenario, state.currentTurn.nodeId);
  Object.assign(script, { transcript: node.modelPhrase, intent: node.branches[0].intent });
  const audio = await readFile('test/audio/tone.m4a');
  const { transcript } = await callApi('POST', '/transcribe', audio, {
    'Content-Type': 'application/octet-stream',
  });

  const { safetyCheckBody, intentMatchBody } = planModelRequests({ content, state, transcript });
  const verdict = {
    safetyCheck: safetyCheckBody && (await callApi('POST', '/ai/safety-check', safetyCheckBody)),
    intentMatch: await callApi('POST', '/ai/match-intent', intentMatchBody),
  };
  const answer = { transcript, audioDurationMs: 1000, edited: false };
  const nextState = reduceRolePlay(content, state, { type: 'submit_answer', answer, verdict });

  const feedback = await callApi('POST', '/ai/feedback', { nodeId: node.id, transcript });
  const turnIndex = state.completedTurns.length;
  return reduceRolePlay(content, nextState, { type: 'receive_feedback', turnIndex, feedback });
}

it('lets a learner sign in by e-mail and finish a spoken role-play', async () => {
  const deployment = await startDeployment();
  const callApi = await signInByEmail(deployment);
  const course = createCourse((await callApi('GET', '/catalogue')).upserts);
  const scenario = course.scenarios.find(({ domain }) => domain === 'loto');
  const content = { ...course, scenario };
  const sessionId = crypto.randomUUID();

  let state = createRolePlayState({
    sessionId,
    startedAt: getTimestamp(),
    startNodeId: scenario.startNodeId,
  });
  while (getPhase(content, state) === 'answering') {
    state = await speakModelPhrase({ callApi, script: deployment.script, content }, state);
  }
  const result = buildRolePlayResult({ ...course, content, state, now: getTimestamp() });
  const operations = [createOperation({ type: 'complete_session', ...result })];
  await callApi('POST', '/sync', { cursor: 0, operations });

  expect(result.session.state).toBe('completed');
  expect(await callApi('GET', `/scorecards/${sessionId}`)).toMatchObject({
    refId: scenario.id,
    score: MODEL_SCORE,
    uncheckedTurnCount: 0,
  });
});

it('refuses the test logins', async () => {
  const { baseUrl } = await startDeployment();
  for (const { email } of TEST_LOGINS) {
    const body = { email, password: TEST_PASSWORD };
    expect(await sendRequest('POST', `${baseUrl}/auth/password`, { body })).toMatchObject({
      status: 401,
    });
  }
});

it('exits with code 0 on SIGTERM', async () => {
  const { stopProcess } = await startDeployment();
  expect(await stopProcess('SIGTERM')).toBe(0);
});

it('has no test login, fake or dev route in its build', async () => {
  const outputDirectory = path.join(releaseDirectory, 'dist');
  // esbuild starts each bundled module with a comment that holds its path.
  const devCodePattern = new RegExp(
    `^// (dev|test)/.*|"/dev/.*|Fake[A-Z]\\w+|@caplamp\\.test|${TEST_PASSWORD}`,
    'gm',
  );
  const fileNames = await readdir(outputDirectory);

  expect(fileNames).toContain('main.js');
  for (const fileName of fileNames) {
    const text = await readFile(path.join(outputDirectory, fileName), 'utf8');
    expect(text.match(devCodePattern), fileName).toBeNull();
  }
});
