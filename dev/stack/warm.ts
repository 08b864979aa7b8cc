import { local } from './local';

/** The emulator starts a function's process at its first request, which takes over a second. */
export async function warmFunctions(...names: string[]): Promise<void> {
  await Promise.all(
    names.map(async (name) => {
      const response = await fetch(`${local.functionsUrl}/${name}`, { method: 'OPTIONS' });
      await response.arrayBuffer();
    }),
  );
}
