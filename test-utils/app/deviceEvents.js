import { EventEmitter } from 'node:events';

/** Carries the "netInfo" and "appState" events that the operating system would emit. */
export const deviceEvents = new EventEmitter();
