import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const LISTENING_PATTERN = /"port":(\d+),"msg":"Server listening"/;

/** Starts Node with `nodeArguments`, and resolves once the process logs its port. */
export async function spawnServer(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  const logReader = createInterface(child.stdout);
  const port = await new Promise<string>((resolve, reject) => {
    logReader.on('line', (line) => {
      const loggedPort = LISTENING_PATTERN.exec(line)?.[1];
      if (loggedPort) resolve(loggedPort);
    });
    child.once('exit', (code) =>
      reject(new Error(`Server exited with code ${code} before listening`)),
    );
  });
  logReader.close();
  child.stdout.resume();

  return {
    child,
    port,
    url: `http://127.0.0.1:${port}`,

    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
