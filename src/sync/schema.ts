import * as v from 'valibot';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** Stored text that is damaged, or in another format, reads as nothing. */
export function parseStored<Value>(schema: Schema<Value>, json: string | null): Value | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return parsed.success ? parsed.output : undefined;
}
