import { build } from 'esbuild';
import express, { Router } from 'express';
import { fromRoot } from '../../scripts/paths';
import { factsFor } from './facts';
import { shopPage } from './shop/shopPage';

const FRAME = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Magpie playground</title>
<link rel="icon" href="/logo.png">
<link rel="stylesheet" href="/playground.css">
<link rel="stylesheet" href="/phones.css">
<script type="module" src="/playground.js"></script>
</html>`;

/** The pages that people open: the start page, the phones and the demo shop. */
export function site(): Router {
  const router = Router().use(express.static(fromRoot('dev/playground/public')));

  router.get(['/', '/phones'], (_request, response) => response.send(FRAME));

  router.get('/facts', (request, response) => response.json(factsFor(request)));

  router.get('/logo.png', (_request, response) => {
    response.sendFile('logo.png', { root: fromRoot('assets') });
  });

  router.get('/playground.js', async (_request, response) => {
    const { outputFiles } = await build({
      entryPoints: [fromRoot('dev/playground/pages/PlaygroundPage.tsx')],
      bundle: true,
      format: 'esm',
      write: false,
    });
    response.type('text/javascript').send(outputFiles[0]?.text);
  });

  router.get('/shop', (request, response) => {
    const { functionsUrl, workspaceCode } = factsFor(request);
    const channel = `${functionsUrl}/ingest/${encodeURIComponent(workspaceCode)}/web`;
    response.send(shopPage(new URL(`${channel}/widget.js`)));
  });

  return router;
}
