/** Says in a line what kept a server or a command from starting, and ends the process. */
export function explainFailedStart(failure: unknown): never {
  const error = (failure as Error).cause ?? failure;
  const { code, syscall, port, message } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE') console.error(`Port ${port} is taken. Stop what is using it, or set another PORT.`);
  else if (syscall === 'listen') console.error(`Cannot listen on HOST and PORT: ${message}`);
  else
    console.error(
      `Cannot use PostgreSQL at DATABASE_URL: ${message || code}. Check that it is running and that the address is right.`,
    );
  process.exit(1);
}

export function stopOnSignal(stop: () => Promise<void>) {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}
