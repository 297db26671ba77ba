import { beforeEach, describe, expect, test } from 'vitest';
import { createImplementation, PLATFORMS } from './implementations';

describe.each(PLATFORMS)('DatabasePort on %s', (platform) => {
  let ports, path, client;
  beforeEach(async () => {
    const implementation = await createImplementation(platform);
    ports = implementation.ports;
    path = `${implementation.directory}/test.sqlite`;
    client = await ports.database.openClient(path);
    await client.execute('create table items (name text, amount integer) strict');
    await client.execute('insert into items values (?, ?)', ['tap', 10 ** 13]);
    return () => client.close();
  });

  test('creates the file at the given path', async () => {
    expect(await ports.files.exists(path)).toBe(true);
  });

  test('execute returns rows by column name', async () => {
    const { rows } = await client.execute('select * from items');
    expect(rows).toEqual([{ name: 'tap', amount: 10 ** 13 }]);
  });

  test('executeRaw returns rows by column index', async () => {
    const { rawRows } = await client.executeRaw('select * from items where name = ?', ['tap']);
    expect(rawRows).toEqual([['tap', 10 ** 13]]);
  });

  test('execute counts the changed rows', async () => {
    expect((await client.execute('update items set amount = 1')).rowsAffected).toBe(1);
  });

  test('execute rejects an invalid statement', async () => {
    await expect(client.execute('select * from missing')).rejects.toThrow('no such table');
  });

  test('close leaves no write-ahead log', async () => {
    await client.execute('pragma journal_mode = wal');
    await client.execute('delete from items');
    await client.close();
    expect(await ports.files.exists(`${path}-wal`)).toBe(false);
  });

  test('close rolls back an open transaction', async () => {
    await client.execute('begin');
    await client.execute('delete from items');
    await client.close();
    client = await ports.database.openClient(path);
    expect((await client.execute('delete from items')).rowsAffected).toBe(1);
  });
});
