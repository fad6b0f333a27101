import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { Adapter } from 'oidc-provider';
import type { Context } from '../../context';
import { addSeconds } from '../limits';
import { sha256 } from '../signing';
import { providerRecords } from './tables';

/** Keeps one kind of oidc-provider's records in PostgreSQL, where every process finds them. */
export function recordStore({ db, clock }: Context, kind: string): Adapter {
  const ofKind = eq(providerRecords.kind, kind);
  const withId = (id: string): SQL | undefined =>
    and(ofKind, eq(providerRecords.idHash, sha256(id)));

  return {
    async upsert(id, payload, expiresIn = 0) {
      // The provider remembers no browser, so that signing in again always takes a new code.
      if (kind === 'Session') {
        return;
      }
      const record = {
        // The id of a code is the code itself.
        payload: { ...payload, jti: undefined },
        grantId: payload.grantId,
        expiresAt: addSeconds(clock.now(), expiresIn),
      };
      await db
        .insert(providerRecords)
        .values({ kind, idHash: sha256(id), ...record })
        .onConflictDoUpdate({
          target: [providerRecords.kind, providerRecords.idHash],
          set: record,
        });
    },
    async find(id) {
      const [record] = await db
        .select()
        .from(providerRecords)
        .where(and(withId(id), gt(providerRecords.expiresAt, clock.now())));
      return (
        record && {
          ...record.payload,
          jti: id,
          consumed: record.consumedAt !== null,
        }
      );
    },
    async consume(id) {
      const consumed = await db
        .update(providerRecords)
        .set({ consumedAt: clock.now() })
        .where(and(withId(id), isNull(providerRecords.consumedAt)));
      if (consumed.rowCount === 0) {
        const { errors } = await import('oidc-provider');
        throw new errors.InvalidGrant('another request used it first');
      }
    },
    async destroy(id) {
      await db.delete(providerRecords).where(withId(id));
    },
    async revokeByGrantId(grantId) {
      await db
        .delete(providerRecords)
        .where(and(ofKind, eq(providerRecords.grantId, grantId)));
    },
    findByUid: async () => undefined,
    findByUserCode: async () => undefined,
  };
}
