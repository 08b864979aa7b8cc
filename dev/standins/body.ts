import express, { type Request } from 'express';
import * as v from 'valibot';

export const rawBodies = express.raw({ type: '*/*', limit: '32mb' });

export function jsonBody<Data>(
  schema: v.GenericSchema<unknown, Data>,
  request: Request,
): Data | null {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), String(request.body));
  return parsed.success ? parsed.output : null;
}
