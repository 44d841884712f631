export function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload: Payload) {
      for (const listener of [...listeners]) listener(payload);
    },
    subscribe(listener: (payload: Payload) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
