export type Stop = () => void;

interface Signal<Value> {
  on: (handler: (value: Value) => void) => Stop;
  emit: (value: Value) => void;
}

export function createSignal<Value = void>(): Signal<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    on(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (value) => [...handlers].forEach((handler) => handler(value)),
  };
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
