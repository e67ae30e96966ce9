import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

interface ServerProcessOptions {
  directory: string;
  nodeArguments: string[];
  /** The whole environment of the process. Without `PORT`, it listens on a free port. */
  environment: Record<string, string>;
}

/** Runs the production entry in a process of its own until the current test ends. */
export async function startServerProcess({
  directory,
  nodeArguments,
  environment,
}: ServerProcessOptions) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: directory,
    env: {
      PORT: '0',
      PUBLIC_URL: 'https://api.caplamp.test',
      MAIL_FROM: 'no-reply@caplamp.test',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  /** Returns the exit code, or null when `signal` ended the process. */
  async function stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  onTestFinished(async () => void (await stopProcess('SIGKILL')));

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const boundPort = /"port":(\d+),"msg":"Listening"/.exec(line)?.[1];
      if (boundPort) resolve(boundPort);
    });
    child.on('exit', (code) =>
      reject(new Error(`The server exited with code ${code} before it listened`)),
    );
  });
  return { port, baseUrl: `http://127.0.0.1:${port}`, stopProcess };
}
