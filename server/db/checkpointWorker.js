import { parentPort, workerData as file } from 'node:worker_threads';
import Database from 'better-sqlite3';

const connection = new Database(file, { fileMustExist: true });

const ORDERS = {
  copy() {
    connection.pragma('wal_checkpoint(PASSIVE)');
    parentPort.postMessage('copied');
  },
  close() {
    connection.close();
    parentPort.close();
  },
};

parentPort.on('message', (order) => ORDERS[order]());
