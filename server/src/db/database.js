import { hash } from 'node:crypto';
import { camelCase, memoize, noop } from 'lodash-es';

const getPropertyName = memoize(camelCase);
const getStatementName = memoize(text => hash('sha1', text));

function convertRows({ rows, fields }) {
  const propertyNames = fields.map(field => getPropertyName(field.name));
  return rows.map(values => {
    const row = {};
    propertyNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  });
}

/**
 * Returns functions that run a `sql` template on `connection` as a named
 * prepared statement. Column names are converted to camelCase.
 */
function createExecutor(connection) {
  function runStatement({ text, values }) {
    const name = getStatementName(text);
    return connection.query({ name, text, values, rowMode: 'array' });
  }

  async function getRows(statement) {
    return convertRows(await runStatement(statement));
  }

  return {
    connection,
    getRows,
    /** Returns the first row, or undefined. */
    getRow: async statement => (await getRows(statement))[0],
    /** Returns the number of affected rows. */
    execute: async statement => (await runStatement(statement)).rowCount,
  };
}

export function createDatabase(pool) {
  /** Calls `callback(db)` in a transaction and returns its result after the commit. */
  async function runTransaction(callback) {
    const client = await pool.connect();
    let connectionError;
    try {
      await client.query('BEGIN');
      const result = await callback(createExecutor(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(rollbackError => {
        connectionError = rollbackError;
      });
      throw error;
    } finally {
      client.release(connectionError);
    }
  }

  let queueTail = Promise.resolve();

  /** Calls `runTransaction` after the earlier queued transactions end. It holds no connection until then. */
  function runQueuedTransaction(callback) {
    const result = queueTail.then(() => runTransaction(callback));
    queueTail = result.then(noop, noop);
    return result;
  }

  return { ...createExecutor(pool), runQueuedTransaction, runTransaction };
}
