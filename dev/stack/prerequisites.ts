import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from '../../scripts/command';
import { findProgram } from '../../scripts/findProgram';
import type { PortName } from '../addresses';
import { local } from './local';

export function requireEmulatorTools(): void {
  if (!findProgram('firebase')) {
    throw new CommandError('The Firebase CLI is missing. Run: npm install -g firebase-tools@14');
  }
  // macOS ships a `java` that only offers to install one, so finding it proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('Java is missing. The Firestore emulator needs Java 17 or newer.');
  }
}

export async function requireFreePorts(names: PortName[]): Promise<void> {
  for (const name of names) {
    const port = local.port(name);
    const probe = createServer().listen(port, local.host);
    await once(probe, 'listening').catch(() => {
      throw new CommandError(
        `Port ${port} (${name}) is busy. Stop what holds it, or move all ports with MAGPIE_PORT_OFFSET.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
