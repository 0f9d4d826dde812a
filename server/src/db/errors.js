// SQLSTATE classes: connection exception, transaction rollback (deadlock),
// insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
// Socket errors, and the connection errors of `pg`, which have no code.
const SOCKET_ERROR_CODE = /^E(CONN|HOST|NET|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT)/;
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const DEADLOCK_SQLSTATE = '40P01';
const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';

export function isDeadlock(error) {
  return error.code === DEADLOCK_SQLSTATE;
}

export function isForeignKeyViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION_SQLSTATE;
}

/** Returns whether the statement that threw `error` can succeed when it is repeated later. */
export function isTransientDatabaseError({ code = '', message = '' }) {
  return (
    TRANSIENT_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}

/**
 * Awaits `promise`. When it violates a constraint that is a key of
 * `errorFactories`, throws the error that the corresponding function returns.
 */
export async function mapConstraintErrors(promise, errorFactories) {
  try {
    return await promise;
  } catch (error) {
    throw errorFactories[error.constraint]?.() ?? error;
  }
}
