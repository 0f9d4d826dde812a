import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ENTRY_POINT = path.join(import.meta.dirname, '../../../src/main.js');

/** Starts the production entry point with only the variables of `environment`. */
export async function startApiProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_POINT], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines = createInterface({ input: child.stdout });

  /** Returns the remainder of the next log message that starts with `prefix`. */
  function waitForMessage(prefix) {
    return new Promise((resolve, reject) => {
      logLines.on('line', line => {
        const { msg: message } = JSON.parse(line);
        if (message.startsWith(prefix)) {
          resolve(message.slice(prefix.length));
        }
      });
      exitCode.then(code =>
        reject(new Error(`the API exited with ${code} before "${prefix}"`)),
      );
    });
  }

  return {
    url: await waitForMessage('Listening on '),
    exitCode,
    /** Sends SIGTERM and returns once the process has handled it. */
    async requestShutdown() {
      child.kill('SIGTERM');
      await waitForMessage('Shutting down');
    },
    async killProcess() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}
