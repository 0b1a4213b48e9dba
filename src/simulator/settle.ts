import {setImmediate} from 'node:timers/promises';

/** Resolves once every promise that can settle has done so. */
export const settle = (): Promise<void> => setImmediate();
