import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import cors from 'cors';
import { Router, type Request, type Response } from 'express';
import { readableOn } from '../../../../domain/readableColor';
import type { ChatSettings, WidgetLook } from '../../../../domain/webChat';
import { loadChannelContext } from '../context';
import { admitOrigin } from './admission';
import { isAway } from './status';

/** The build puts them beside the Functions bundle. */
function builtScript(name: string): Promise<string> {
  return readFile(path.join(__dirname, 'widget', name), 'utf8');
}

function sendScript(request: Request, response: Response, script: string, caching: string): void {
  response.type('text/javascript').vary('Accept-Encoding').set('Cache-Control', caching);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(script, { level: 9 }));
  } else {
    response.send(script);
  }
}

/** What the widget needs before there is a visitor. */
export const widgetFiles = Router({ mergeParams: true });

widgetFiles.get('/widget.js', cors(), async (request, response) => {
  const { color } = (await loadChannelContext(request, 'web')).settings;
  const look: WidgetLook = { color, onColor: readableOn(color) };
  const script = `{let LOOK=${JSON.stringify(look)};${await builtScript('loader.js')}}`;
  sendScript(request, response, script, 'public, max-age=300');
});

// The loader asks for it with a digest of its content in the query.
widgetFiles.get('/panel.js', cors(), async (request, response) => {
  const script = await builtScript('panel.js');
  sendScript(request, response, script, 'public, max-age=31536000, immutable');
});

// Any page may read the refusal, so that the widget can tell it from a lost connection.
widgetFiles.get('/settings', cors(), async (request, response) => {
  const { workspace, settings } = await admitOrigin(request, response);
  const { title, greeting } = settings;
  response.json({ title, greeting, away: isAway(workspace) } satisfies ChatSettings);
});
