import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ScriptedRequest } from './scriptedModel';

/** Saves one request body for each distinct schema, when `npm run check:schemas` sets the directory. */
export function recordModelRequest({
  name,
  schema,
  body,
}: ScriptedRequest): void {
  const outputDirectory = process.env.MODEL_REQUEST_DIRECTORY;
  if (outputDirectory) {
    const schemaHash = createHash('sha256')
      .update(JSON.stringify(schema))
      .digest('hex')
      .slice(0, 8);
    writeFileSync(
      join(outputDirectory, `${name}-${schemaHash}.json`),
      JSON.stringify(body),
    );
  }
}
