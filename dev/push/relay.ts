import { EventEmitter } from 'node:events';
import cors from 'cors';
import express, { Router } from 'express';
import { Webhook } from 'standardwebhooks';
import * as v from 'valibot';
import { PushBody } from '../../domain/push';
import { functionsSettings } from '../stack/local';

export interface RecordedPush extends PushBody {
  id: string;
  at: string;
  /** False if no device was registered under its `pushClientId`. */
  reachedDevice: boolean;
}

export interface DeviceEvent {
  conversationId: string;
  tapped: boolean;
}

const POLL_HOLD_MS = 20_000;

/** Stands in for the operator's relay and the push service behind it. */
export function pushRelay(): Router {
  const webhook = new Webhook(functionsSettings.PUSH_RELAY_SECRET);
  const pushes = new Map<string, RecordedPush>();
  const devices = new Map<string, DeviceEvent[]>();
  const arrivals = new EventEmitter();

  function handToDevice({ pushClientId, data }: PushBody, tapped: boolean): boolean {
    devices.get(pushClientId)?.push({ conversationId: data.conversationId, tapped });
    arrivals.emit(`device ${pushClientId}`);
    return devices.has(pushClientId);
  }

  const router = Router().use(cors());

  router.post('/', express.text({ type: '*/*' }), (request, response) => {
    let push: PushBody;
    try {
      const headers = request.headers as Record<string, string>;
      push = v.parse(PushBody, webhook.verify(request.body, headers));
    } catch {
      return response.sendStatus(400);
    }
    const id = String(request.headers['webhook-id']);
    if (!pushes.has(id)) {
      const at = new Date().toISOString();
      pushes.set(id, { ...push, id, at, reachedDevice: handToDevice(push, false) });
    }
    return response.sendStatus(204);
  });

  router.get('/', ({ query: { workspaceId } }, response) => {
    const all = [...pushes.values()];
    response.json(workspaceId ? all.filter(({ data }) => data.workspaceId === workspaceId) : all);
  });

  router.post('/:id/tap', (request, response) => {
    const push = pushes.get(request.params.id);
    response.sendStatus(push && handToDevice(push, true) ? 204 : 404);
  });

  router.get('/devices', (_request, response) => {
    response.json([...devices.keys()]);
  });

  router.put('/devices/:id', ({ params: { id } }, response) => {
    devices.set(id, devices.get(id) ?? []);
    response.sendStatus(204);
  });

  router.delete('/devices/:id', (request, response) => {
    devices.delete(request.params.id);
    response.sendStatus(204);
  });

  router.post('/devices/:id/poll', ({ params: { id } }, response) => {
    const answer = (): void => {
      if (!response.headersSent) response.json(devices.get(id)?.splice(0) ?? []);
    };
    if (devices.get(id)?.length) return answer();
    const hold = setTimeout(answer, POLL_HOLD_MS);
    arrivals.on(`device ${id}`, answer);
    response.on('close', () => {
      clearTimeout(hold);
      arrivals.off(`device ${id}`, answer);
    });
  });

  return router;
}
