import type {StoredData} from '../../models/app-services';
import {openRepositories} from '.';
import {DATABASE_NAME, type Connection, type DatabaseFile} from './connection';
import {rescueEntries} from './rescue';

export const createStoredData = (file: DatabaseFile): StoredData => {
  let connection: Connection | undefined;

  const disconnect = async () => {
    // A connection that cannot be closed must not bar the way to another.
    await connection?.close().catch(() => {});
    connection = undefined;
  };
  const connect = async () => {
    await disconnect();
    return (connection = await file.connect());
  };

  return {
    open: onDamage => openRepositories(connect, {onDamage}),
    rescueEntries: async () => rescueEntries(await connect()),
    async copy() {
      await disconnect();
      return {name: DATABASE_NAME, mimeType: 'application/octet-stream', ...(await file.content())};
    },
    async erase() {
      await disconnect();
      await file.erase();
    },
  };
};
