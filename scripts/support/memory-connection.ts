import loadSqlite from '@sqlite.org/sqlite-wasm';
import {wasmConnection} from './wasm-connection';

const sqlite = loadSqlite();

export const memoryConnection = async () => wasmConnection(new (await sqlite).oo1.DB(':memory:'));
