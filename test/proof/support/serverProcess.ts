import { fork } from 'node:child_process';
import { once } from 'node:events';

const HEAP_MEGABYTES = 160;

/** The real server in a process of its own, under a memory cap. */
export class ServerProcess {
  /** Undefined while it is down. */
  url?: string;
  /** The last words of each exit that nobody asked for. */
  crashes: string[] = [];

  constructor(readonly options: object) {}

  async start() {
    const child = fork(new URL('serverMain.ts', import.meta.url), [JSON.stringify(this.options)], {
      execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_MEGABYTES}`],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    let lastWords = '';
    child.stderr.on('data', (text) => (lastWords = (lastWords + text).slice(-2000)));
    this.child = child;
    this.closed = once(child, 'close').then(() => {
      this.url = undefined;
      if (!child.killed) this.crashes.push(lastWords);
      return [];
    });
    [this.url] = await Promise.race([once(child, 'message'), this.closed]);
    if (!this.url) throw new Error(`A server did not start: ${lastWords}`);
  }

  async kill() {
    this.url = undefined;
    this.child.kill('SIGKILL');
    await this.closed;
  }

  setClock = (now: string) => this.#ask({ now });
  peakMegabytes = async () => (await this.#ask({})).peakMegabytes;

  async #ask(message: object) {
    this.child.send(message);
    return (await once(this.child, 'message'))[0];
  }
}
