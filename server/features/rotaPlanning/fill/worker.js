import { parentPort, workerData } from 'node:worker_threads';
import { fillRota } from './fillRota.js';

parentPort.postMessage(fillRota(workerData));
