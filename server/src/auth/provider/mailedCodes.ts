import { randomInt } from 'node:crypto';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { isAdmitted } from '../identity';
import {
  addSeconds,
  CODE_DIGITS,
  CODES_PER_ADDRESS,
  LIFETIME,
  TRIES_PER_CODE,
} from '../limits';
import { deriveSecret } from '../signing';
import { signInCodes } from './tables';

type MailedCode = typeof signInCodes.$inferSelect;

export type Verdict = 'right' | 'wrong' | 'expired' | 'exhausted';

function hashOf(context: Context, interactionId: string, code: string): string {
  // Keyed, because a plain hash of a few digits is undone by trying them all.
  return deriveSecret(context, 'mailedCode', interactionId, code);
}

/** Only the newest code of a sign-in counts. */
export async function newestCode(
  db: Database,
  interactionId: string,
): Promise<MailedCode | undefined> {
  const [code] = await db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.interactionId, interactionId))
    .orderBy(desc(signInCodes.id))
    .limit(1)
    .for('update');
  return code;
}

/**
 * Undefined once the address has had too many. An address that isn't allowed
 * in gets a code like any other, which is never sent and never accepted.
 */
export function issueCode(
  context: Context,
  interactionId: string,
  email: string,
): Promise<string | undefined> {
  return context.db.transaction(async tx => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('sign-in codes'), hashtext(${email}))`,
    );
    const createdAt = context.clock.now();
    const since = addSeconds(createdAt, -LIFETIME.mailedCode);
    const recent = await tx.$count(
      signInCodes,
      and(eq(signInCodes.email, email), gt(signInCodes.createdAt, since)),
    );
    if (recent >= CODES_PER_ADDRESS) {
      return undefined;
    }
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      '0',
    );
    const codeHash = hashOf(context, interactionId, code);
    await tx
      .insert(signInCodes)
      .values({ interactionId, email, codeHash, createdAt });
    return code;
  });
}

/** No reply waits for this or tells how it went, since either would show who is allowed in. */
export function deliverCode(
  context: Context,
  email: string,
  code: string,
): void {
  if (isAdmitted(context, email)) {
    context.codeDelivery
      ?.send(email, code)
      .catch(err =>
        context.log.error(
          { err },
          "A sign-in code wasn't sent; check SMTP_URL and MAIL_FROM",
        ),
      );
  }
}

/** Spends one try, and the code itself if it is right. Undefined when the sign-in has no code. */
export function tryCode(
  context: Context,
  interactionId: string,
  typed: string,
): Promise<{ email: string; verdict: Verdict } | undefined> {
  return context.db.transaction(async tx => {
    const code = await newestCode(tx, interactionId);
    if (!code) {
      return undefined;
    }
    const { id, email } = code;
    const tries = code.tries + 1;
    if (tries > TRIES_PER_CODE) {
      return { email, verdict: 'exhausted' };
    }
    if (
      addSeconds(code.createdAt, LIFETIME.mailedCode) <= context.clock.now()
    ) {
      return { email, verdict: 'expired' };
    }
    if (
      hashOf(context, interactionId, typed) === code.codeHash &&
      isAdmitted(context, email)
    ) {
      await tx
        .delete(signInCodes)
        .where(
          and(
            eq(signInCodes.interactionId, interactionId),
            eq(signInCodes.email, email),
          ),
        );
      return { email, verdict: 'right' };
    }
    await tx.update(signInCodes).set({ tries }).where(eq(signInCodes.id, id));
    return { email, verdict: tries < TRIES_PER_CODE ? 'wrong' : 'exhausted' };
  });
}
