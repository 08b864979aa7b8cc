import '../setup/environment';
import express from 'express';
import { listen } from '../../dev/stack/listen';
import { db } from '../../functions/src/shared/firebase';

// Hosts the Functions bundle at argv[2], so that the soak can crash an instance and fire triggers.
const functions = module.require(process.argv[2]);
let activeCallCount = 0;

process.on('message', () => process.send?.(activeCallCount));
process.on('disconnect', () => process.exit());

/** Counts a call until it finishes, which can be after its client has disconnected. */
async function trackCall(call: Promise<unknown>) {
  activeCallCount += 1;
  await call.finally(() => (activeCallCount -= 1));
}

const app = express();

app.use('/ingest', express.raw({ type: '*/*' }), (request, response) =>
  functions.ingest(Object.assign(request, { rawBody: request.body }), response),
);

app.use(express.json());

app.post('/triggers/message', async ({ body: { workspaceId, path } }, response) => {
  const data = await db.doc(path).get();
  await trackCall(functions.onMessageCreated.run({ params: { workspaceId }, data }));
  response.json({});
});

app.post('/triggers/agent', async ({ body: { workspaceId, path, previousData } }, response) => {
  const before = { exists: true, data: () => previousData };
  const after = await db.doc(path).get();
  const event = { params: { workspaceId }, data: { before, after } };
  await trackCall(functions.onAgentUpdated.run(event));
  response.json({});
});

app.post('/triggers/sweep', async ({ body: { scheduleTime } }, response) => {
  await trackCall(functions.sweep.run({ scheduleTime }));
  response.json({});
});

app.post('/:callable', (request, response) =>
  trackCall(functions[request.params.callable](request, response)),
);

void listen(app).then(({ url }) => process.send?.(Number(new URL(url).port)));
