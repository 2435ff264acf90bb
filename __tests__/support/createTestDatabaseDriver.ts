// Real SQLite for Jest, through sql.js. The "file" outlives the app, so a test can restart on it.
import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

function createConnection(database) {
  return {
    executeScript: async (sql) => void database.exec(sql),
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => undefined,
  };
}

export function createTestDatabaseDriver(fileBytes?) {
  const fileDatabase = sqlJs.then(({ Database }) => new Database(fileBytes));
  return {
    openFile: async () => createConnection(await fileDatabase),
    openInMemory: async () => createConnection(new (await sqlJs).Database()),
    exportFileBytes: async () => (await fileDatabase).export(),
  };
}
