import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface Command {
  name: string;
  executable: string;
  args: string[];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Child processes that live and stop together, with their output prefixed by name. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  isStopping = false;

  startProcess({ name, executable, args, cwd, env }: Command): void {
    const child = spawn(executable, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Its own process group, so that stopProcesses also reaches its children.
      detached: true,
    });
    this.children.add(child);

    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        if (line.trim() !== '') {
          console.log(`${`[${name}]`.padEnd(9)} ${line}`);
        }
      });
    }

    const handleEnd = (description: string): void => {
      this.children.delete(child);
      if (!this.isStopping) {
        console.error(`\n${name} ${description}. Stopping.`);
        process.exitCode = 1;
        this.stopProcesses();
      }
    };
    child.on('error', error =>
      handleEnd(`cannot start ${executable} (${error.message})`),
    );
    child.on('exit', (code, signal) => handleEnd(`exited (${code ?? signal})`));
  }

  /** Node exits by itself once every child has. */
  stopProcesses(): void {
    this.isStopping = true;
    for (const { pid } of this.children) {
      if (pid !== undefined) {
        process.kill(-pid, 'SIGINT');
      }
    }
    this.children.clear();
  }
}
