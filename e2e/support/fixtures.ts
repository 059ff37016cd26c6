import { test as baseTest, expect } from '@playwright/test';

/** Fails a journey on any page error, console error or request beyond the preview's own server. */
export const test = baseTest.extend({
  async context({ context, baseURL }, runTest) {
    const problems: string[] = [];
    const previewHost = new URL(baseURL).host;
    const isExternal = (url: URL) => url.host !== previewHost;

    context.on('weberror', webError =>
      problems.push(`Page error: ${webError.error().stack || webError.error().message}`),
    );
    context.on('console', message => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    await context.route(isExternal, route => {
      problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isExternal, socket => {
      problems.push(`External WebSocket: ${socket.url()}`);
      return socket.close();
    });

    await runTest(context);

    expect(problems).toEqual([]);
  },
});

export { expect };
