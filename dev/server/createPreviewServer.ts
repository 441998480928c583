import { createProxyServer } from 'httpxy';
import { readFile } from 'node:fs/promises';
import { Agent, createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { json } from 'node:stream/consumers';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';
import { z } from 'zod';

import { METRO_PORT, PREVIEW_PORT, PREVIEW_URL } from './ports';
import { printWithChromium } from './printWithChromium';

const PREVIEW_ORIGINS = [PREVIEW_URL, `http://localhost:${PREVIEW_PORT}`];

const printRequestSchema = z.object({ html: z.string(), width: z.number(), height: z.number() });

/** Serves the preview page and prints PDFs. Every other request goes to Metro. */
export function createPreviewServer(): Server {
  // A reused connection can fail when Metro closes it at the same moment, so each request gets its own.
  const proxy = createProxyServer({ target: `http://127.0.0.1:${METRO_PORT}`, agent: new Agent({ keepAlive: false }) });

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url === '/_print') {
      await handlePrintRequest(request, response);
    } else if (request.url === '/fileWorker.js') {
      response.setHeader('Content-Type', 'text/javascript').end(await readFile('dev/adapters/fileWorker.js'));
    } else if (request.url === '/_styles.css') {
      // Metro leaves CSS out of a production bundle.
      const { css } = await postcss([tailwindcss()]).process(await readFile('global.css'), { from: 'global.css' });
      response.setHeader('Content-Type', 'text/css').end(css);
    } else if (request.headers.accept?.includes('text/html')) {
      response.setHeader('Content-Type', 'text/html').end(await readFile('dev/index.html'));
    } else {
      await proxy.web(request, response);
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      response.statusCode = 500;
      response.end(String(error));
    });
  });

  return server.on('upgrade', (request, socket, head) => {
    if (socket instanceof Socket) {
      proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
    }
  });
}

async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (!PREVIEW_ORIGINS.includes(request.headers.origin ?? '')) {
    response.writeHead(403).end(`Only the preview may print: origin=${request.headers.origin}`);
    return;
  }

  const pdf = await printWithChromium(printRequestSchema.parse(await json(request)));
  response.setHeader('Content-Type', 'application/pdf').end(pdf);
}
