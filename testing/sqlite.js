const Database = require('better-sqlite3');

const bind = (params = []) => params.map((value) => (ArrayBuffer.isView(value) ? Buffer.from(value) : value));
function read(row) {
  if (Object.values(row).some(Buffer.isBuffer))
    throw new Error('On the web a blob comes back damaged: select its hex()');
  return row;
}

/** The part of expo-sqlite that the app calls, on a real SQLite: in memory, or the file in `TEST_DATABASE`. */
exports.openDatabaseAsync = async () => {
  const database = new Database(process.env.TEST_DATABASE ?? ':memory:');
  const getAllAsync = async (sql, params) => database.prepare(sql).all(bind(params)).map(read);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => {
      const { changes, lastInsertRowid } = database.prepare(sql).run(bind(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllAsync,
    getFirstAsync: async (sql, params) => (await getAllAsync(sql, params))[0] ?? null,
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
};
