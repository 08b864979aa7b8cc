/** A phone's system already activates every control from a keyboard. */
export const pressOnSpace = {};
