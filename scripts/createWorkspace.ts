import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import * as v from 'valibot';

const USAGE = `Creates a workspace and its first supervisor, and prints a set-password link.

  npm run workspace:create -- --project my-project --code acme --name "Acme Support" \\
    --email lin@example.com --supervisor "Lin Wei" [--time-zone Asia/Shanghai]

It acts with your Application Default Credentials. See docs/deployment.md.`;

const REQUIRED = ['project', 'code', 'name', 'email', 'supervisor'] as const;

async function run(): Promise<string> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      code: { type: 'string' },
      name: { type: 'string' },
      email: { type: 'string' },
      supervisor: { type: 'string' },
      'time-zone': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return USAGE;
  const missing = REQUIRED.filter((option) => !values[option]);
  if (missing.length > 0) throw new Error(`Missing --${missing.join(', --')}\n\n${USAGE}`);

  // The server's modules use the first app, so the project is named before they load.
  initializeApp({ projectId: values.project });
  const { auth } = await import('../functions/src/shared/firebase');
  const { createWorkspace, NewWorkspace } = await import('../functions/src/team/createWorkspace');

  const details = v.safeParse(
    NewWorkspace,
    {
      code: values.code,
      name: values.name,
      timeZone: values['time-zone'],
      supervisor: { email: values.email, displayName: values.supervisor },
    },
    { abortPipeEarly: true },
  );
  if (!details.success) {
    const faults = details.issues.map(
      (issue) => `Invalid ${v.getDotPath(issue)}: ${issue.message}`,
    );
    throw new Error(faults.join('\n'));
  }

  const { workspace, supervisor } = await createWorkspace(details.output);
  return `Created "${workspace.name}" in ${values.project}.

  Workspace code  ${workspace.code}
  Time zone       ${workspace.timeZone}
  Supervisor      ${supervisor.email}

Open this link to set the supervisor's password:

  ${await auth.generatePasswordResetLink(supervisor.email)}`;
}

run().then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
