// Writes a backup of the embedded database in the given data folder to standard output.
import { workerData } from 'node:worker_threads';
import { EmbeddedDriver } from '../platform/database/embedded-driver.ts';
import { writeBackup } from './backup.ts';

const driver = await EmbeddedDriver.open(workerData as string);
await writeBackup(driver, process.stdout);
await driver.close();
