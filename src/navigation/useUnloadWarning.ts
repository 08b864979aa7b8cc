/** A phone ends an app without asking it. */
export function useUnloadWarning(_enabled: boolean): void {}
