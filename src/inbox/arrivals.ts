import { createSignal } from '../sync';
import type { Arrival } from './changes';

/** Fires for each new customer message in Mine, and each conversation given to the agent. */
export const { on: onArrival, emit: announceArrival } = createSignal<Arrival>();
