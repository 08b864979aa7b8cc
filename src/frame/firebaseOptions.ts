import Constants from 'expo-constants';
import * as v from 'valibot';

const Filled = v.pipe(v.string(), v.trim(), v.nonEmpty());
const Options = v.object({ apiKey: Filled, projectId: Filled });

/** The Firebase project that this build was made for, if it was given one. */
export function firebaseOptions(): v.InferOutput<typeof Options> | undefined {
  const parsed = v.safeParse(Options, Constants.expoConfig?.extra?.firebase);
  return parsed.success ? parsed.output : undefined;
}
