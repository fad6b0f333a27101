import pg from 'pg';

function buildTriggerSql(state: 'enable' | 'disable'): string {
  return `alter table audit_entries ${state} trigger append_only;
    alter table audit_personal ${state} trigger append_only;`;
}

/** Runs `statement` as a database owner could, with the append-only triggers disabled. */
export async function runWithoutAuditTriggers(
  databaseUrl: string,
  statement: string,
  values: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`begin; ${buildTriggerSql('disable')}`);
    const result = await client.query(statement, values);
    await client.query(`${buildTriggerSql('enable')} commit;`);
    return result;
  } finally {
    await client.end();
  }
}

/** Changes the `detail` of one entry. Returns false if `email` has no entry `seq`. */
export async function tamperWithEntry(
  databaseUrl: string,
  email: string,
  seq: number,
): Promise<boolean> {
  const { rowCount } = await runWithoutAuditTriggers(
    databaseUrl,
    `update audit_entries set detail = detail || '{"tampered": true}'
     where user_id in (select id from users where email = $1) and seq = $2`,
    [email, seq],
  );
  return Boolean(rowCount);
}
