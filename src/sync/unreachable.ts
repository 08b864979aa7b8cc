/** The service gave no answer, so a request may or may not have taken effect. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('The service could not be reached', options);
  }
}
