import type { User } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notFound } from '../problem';
import { users } from './tables';

export async function loadUser(db: Database, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw notFound('account');
  }
  return { ...user, createdAt: user.createdAt.toISOString() };
}
