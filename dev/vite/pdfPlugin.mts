import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { PDF_ENDPOINT, pdfRequestSchema } from '../pdfEndpoint.mts';
import { printPdf } from '../printPdf.mts';

/** Serves the PDF stand-in's endpoint from both `vite` and `vite preview`. */
export function pdfPlugin(): Plugin {
  return { name: 'ferrule:pdf', configureServer: addEndpoint, configurePreviewServer: addEndpoint };
}

function addEndpoint({ middlewares }: { middlewares: Connect.Server }) {
  middlewares.use(PDF_ENDPOINT, (request, response, next) => {
    handleRequest(request, response).catch(next);
  });
}

async function handleRequest(request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST' || request.headers.origin !== `http://${request.headers.host}`) {
    response.writeHead(403).end('Expected a same-origin POST request');
    return;
  }
  const body = pdfRequestSchema.safeParse(await json(request).catch(() => null));
  if (!body.success) {
    response.writeHead(400).end('Expected a JSON body with html and page');
    return;
  }
  const pdf = await printPdf(body.data);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}
