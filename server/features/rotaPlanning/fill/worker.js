import { parentPort } from 'node:worker_threads';
import { fillRota } from './fillRota.js';

parentPort.once('message', (problem) => parentPort.postMessage(fillRota(problem)));
