import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const CLI = path.resolve('dist/cli.mjs');

/** Runs a command to its end. A failure has `code`, `stdout` and `stderr`. */
export const runCli = (args, env = {}) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    env: { PATH: process.env.PATH, ...env },
    maxBuffer: 1e9,
  });

/** The built server as a process of its own. It resolves once that has printed its address. */
export async function spawnServer(
  env,
  { command = 'serve', smtp, nodeArgs = [], script = CLI } = {},
) {
  const child = spawn(process.execPath, [...nodeArgs, script, command], {
    env: { PATH: process.env.PATH, PORT: '0', SMTP_URL: smtp?.url ?? '', ...env },
  });
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const exited = once(child, 'close').finally(() => process.off('exit', killOnExit));
  const server = {
    smtp,
    pid: child.pid,
    output: '',
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  const port = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = (server.output += chunk).match(/running at \S+:(\d+)/);
        if (address) resolve(address[1]);
      });
    }
    exited.then(([code]) => reject(new Error(`The server exited with ${code}: ${server.output}`)));
  });
  const operatorFile =
    env.DATA_DIR && command === 'serve' && fs.readFileSync(`${env.DATA_DIR}/operator.json`);
  return Object.assign(server, {
    url: `http://127.0.0.1:${port}`,
    publicUrl: `http://localhost:${port}`,
    operatorToken: operatorFile && JSON.parse(operatorFile).token,
  });
}
