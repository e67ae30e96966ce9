// `npm run dev`: starts the server, then Expo with this script's arguments.
import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const SERVER_PORT = process.env.PORT ?? '3000';
const POLL_INTERVAL_MS = 250;

async function isServerHealthy() {
  const response = await fetch(`http://localhost:${SERVER_PORT}/health`).catch(() => null);
  return response?.ok ?? false;
}

function startServer() {
  // Its own process group lets one signal stop npm and the processes under it.
  const server = spawn('npm', ['run', '--silent', 'dev', '--prefix', 'server'], {
    detached: true,
    env: { ...process.env, PORT: SERVER_PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const stopServer = () => process.kill(-server.pid);
  process.on('exit', stopServer);
  server.on('exit', (exitCode) => {
    process.off('exit', stopServer);
    process.exit(exitCode ?? 1);
  });
}

function startExpo() {
  // Expo shows its QR code and reads its shortcut keys only when it has the terminal.
  const expo = spawn('expo', ['start', 'dev', ...process.argv.slice(2)], { stdio: 'inherit' });
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

// Node skips `exit` listeners when a signal has no handler.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

console.log('Starting the server. The first start imports the course, which takes about a minute.');
startServer();
while (!(await isServerHealthy())) await delay(POLL_INTERVAL_MS);
startExpo();
