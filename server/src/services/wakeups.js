import { EventEmitter } from 'node:events';

/** Wakes the requests that wait on a scope's change feed. */
export function createWakeups() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    announce: (scopeId) => emitter.emit(scopeId),

    /** Listens from now on. `woken` settles at a change, after `seconds`, or on `stop`. */
    listen(scopeId, seconds) {
      let stop;
      const woken = new Promise((resolve) => {
        const timer = setTimeout(() => stop(), seconds * 1000);
        stop = () => {
          clearTimeout(timer);
          emitter.off(scopeId, stop);
          resolve();
        };
      });
      emitter.on(scopeId, stop);
      return { woken, stop };
    },

    close() {
      for (const scopeId of emitter.eventNames()) emitter.emit(scopeId);
    },
  };
}
