import { get, set, type FieldValues, type Resolver } from 'react-hook-form';
import * as v from 'valibot';

/** Replaces @hookform/resolvers, for which Metro bundles valibot and react-hook-form twice. */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const errors = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue) ?? 'root';
      if (!get(errors, path)) set(errors, path, { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
