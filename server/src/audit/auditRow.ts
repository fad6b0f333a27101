import type { ChainEntry, PersonalRecord } from '@binnacle/protocol';

export type AuditRecord = ChainEntry & { personal: PersonalRecord | null };

/** An `AuditRecord` as the text of a JSON array, which reaches a child process unparsed. */
export type AuditRow = string;

/** `YYYY` omits the era, so the sign exposes an entry moved to the same year BC. */
const FORMATTED_TIME_SQL = `
  case when at < '0001-01-01Z' then '-' else '' end
  || to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Selects each entry's `AuditRow` as `json`. The inner limit forces an index lookup, whatever the statistics. */
export const SELECT_AUDIT_ROWS_SQL = `
  select json_build_array(
    seq, user_id, ${FORMATTED_TIME_SQL}, actor, agent, tool, action, outcome,
    detail, prev_hash, hash, salt, facts
  )::text as json
  from audit_entries
  left join lateral (
    select salt, facts from audit_personal
    where user_id = audit_entries.user_id and seq = audit_entries.seq
    limit 1
  ) as personal on true`;

export function parseAuditRow(row: AuditRow): AuditRecord {
  const fields = JSON.parse(row);
  return {
    seq: fields[0],
    userId: fields[1],
    at: fields[2],
    actor: fields[3],
    agent: fields[4],
    tool: fields[5],
    action: fields[6],
    outcome: fields[7],
    detail: fields[8],
    prevHash: fields[9],
    hash: fields[10],
    personal:
      fields[11] === null ? null : { salt: fields[11], facts: fields[12] },
  };
}
