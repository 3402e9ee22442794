import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_PATTERN =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|AI_AGAIN)$/;
// pg gives its own connection errors no code.
const CONNECTION_MESSAGE_PATTERN = /Connection terminated|trying to connect|is not queryable/;

export function isUniqueViolation(error: unknown, constraintName: string) {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}

export function isForeignKeyViolation(error: unknown) {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error: unknown) {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return NETWORK_ERROR_PATTERN.test(String(error.code));
  return CONNECTION_MESSAGE_PATTERN.test(error.message);
}
