import type { SqlExecutor } from '../../sql'

export async function isLoginRefused(
  database: SqlExecutor,
  accountRevision: string,
): Promise<boolean> {
  const row = await database.getFirst('SELECT 1 FROM refused_logins WHERE account_revision = ?', [
    accountRevision,
  ])
  return row !== null
}

export function recordRefusedLogin(database: SqlExecutor, accountRevision: string): Promise<void> {
  return database.run('REPLACE INTO refused_logins VALUES (?)', [accountRevision])
}

export function clearRefusedLogin(database: SqlExecutor, accountRevision: string): Promise<void> {
  return database.run('DELETE FROM refused_logins WHERE account_revision = ?', [accountRevision])
}
