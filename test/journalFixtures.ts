import { randomUUID } from 'node:crypto';
import type { JournalEntry, JournalWrite } from '@binnacle/protocol';
import type { ApiClient } from './apiClient';

/** Writes an entry through the API. Without `id` it creates one. */
export function putEntry(
  client: ApiClient,
  { id = randomUUID(), ...fields }: Partial<JournalWrite & { id: string }> = {},
): Promise<JournalEntry> {
  return client.put(`/journal/${id}`, {
    date: '2027-01-05',
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

export async function listVersionBodies(client: ApiClient, entryId: string) {
  const { items } = await client.get(`/journal/${entryId}/versions`);
  return (items as JournalEntry[]).map(({ body }) => body);
}
