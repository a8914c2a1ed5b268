// expo-sqlite's native module, over Node's real SQLite. Everything above it is the library's own.
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
const device = join(tmpdir(), `helper-ledger-${randomUUID()}`);
const directory = join(device, 'documents', 'SQLite');
const opened = new Set();
const resets = [];

/** Resets a stand-in after each test. `afterEach` won't do, as a route may load one mid-test. */
export const onWipe = (reset) => void resets.push(reset);

export const sqliteControl = {
  /** The folder that holds all of the phone's files. */
  device,
  directory,
  /** Sees each statement before it runs, and may throw to make it fail. */
  beforeStatement: (_source, _params, _database) => {},
  /** Closes and deletes every database and file, as uninstalling would. */
  wipe() {
    for (const database of opened) if (database.isOpen) database.close();
    opened.clear();
    for (const reset of resets) reset();
    rmSync(device, { recursive: true, force: true });
    sqliteControl.beforeStatement = () => {};
  },
};

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    this.database = new DatabaseSync(this.path, { enableForeignKeyConstraints: false });
    opened.add(this.database);
  }
  async execAsync(source) {
    sqliteControl.beforeStatement(source, [], this.database);
    this.database.exec(source);
  }
  async prepareAsync(statement, source) {
    statement.source = source;
    statement.prepared = this.database.prepare(source);
    statement.prepared.setReturnArrays(true);
  }
  async isInTransactionAsync() {
    return this.database.isTransaction;
  }
  async closeAsync() {
    this.database.close();
  }
}

class NativeStatement {
  async runAsync({ database }, named) {
    const params = Object.values(named);
    sqliteControl.beforeStatement(this.source, params, database);
    // Node binds every number as a float, where the phones bind whole numbers as integers.
    const bound = params.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
    const [first = null, ...rest] = this.prepared.all(...bound);
    this.rest = rest;
    return { lastInsertRowId: 0, changes: 0, firstRowValues: first };
  }
  async stepAsync() {
    return this.rest.shift() ?? null;
  }
  async getAllAsync() {
    return this.rest.splice(0);
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }
  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: directory,
  async ensureDatabasePathExistsAsync(path) {
    if (path !== ':memory:') mkdirSync(dirname(path), { recursive: true });
  },
};
