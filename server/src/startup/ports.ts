import { Problem } from '../problem';

/** Rethrows a failure to listen, as a Problem if another PORT would fix it. */
export function explainPort(
  error: NodeJS.ErrnoException & { port?: number },
): never {
  const { code, port = 0 } = error;
  if (code !== 'EADDRINUSE' && code !== 'EACCES') {
    throw error;
  }
  const lines =
    code === 'EACCES'
      ? [
          `Port ${port} needs privileges. Choose another in .env:`,
          '  PORT=4100',
        ]
      : [
          `Port ${port} is in use. Choose another in .env:`,
          `  PORT=${port - (port % 10) + 10}`,
          'Or find what is using it, and stop that:',
          `  lsof -i :${port}`,
        ];
  throw new Problem('port_unavailable', lines.join('\n'));
}
