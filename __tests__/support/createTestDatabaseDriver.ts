// Real SQLite for Jest, through sql.js. The "file" outlives the app, so a test can restart on it.
import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

async function createDatabase(fileBytes?) {
  const { Database } = await sqlJs;
  return new Database(fileBytes);
}

function createConnection(getDatabase) {
  return {
    executeScript: async (sql) => void (await getDatabase()).exec(sql),
    async execute(sql, parameters = []) {
      const statement = (await getDatabase()).prepare(sql, parameters);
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
  let fileDatabase = createDatabase(fileBytes);
  return {
    async openFile() {
      await fileDatabase;
      return createConnection(() => fileDatabase);
    },
    async openInMemory() {
      const memoryDatabase = await createDatabase();
      return createConnection(() => memoryDatabase);
    },
    async deleteFile() {
      fileDatabase = createDatabase();
    },
    exportFileBytes: async () => (await fileDatabase).export(),
  };
}
