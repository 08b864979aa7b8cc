const TrueDate = Date;

/** Makes this process's clock run ahead by so many milliseconds, or behind. Zero sets it right. */
export function shiftClock(offsetMs: number): void {
  const now = (): number => TrueDate.now() + offsetMs;
  const shifted = new Proxy(TrueDate, {
    construct: (target, args) => Reflect.construct(target, args.length > 0 ? args : [now()]),
    get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
  });
  globalThis.Date = offsetMs === 0 ? TrueDate : shifted;
}
