import { fileURLToPath } from 'node:url';
import { bundleServer } from './bundle';

await bundleServer(fileURLToPath(new URL('../dist/server', import.meta.url)));
