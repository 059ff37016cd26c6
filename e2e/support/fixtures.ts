import { type BrowserContext, type Page, test as baseTest, expect } from '@playwright/test';
import { openApp } from './preview';

/** Returns a list that receives every later problem of `context`. */
async function collectProblems(context: BrowserContext, baseURL: string) {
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
  return problems;
}

/** Fails a journey on any page error, console error or request beyond the preview's own server. */
export const test = baseTest.extend<{ secondPhone: Page }>({
  async context({ context, baseURL }, runTest) {
    const problems = await collectProblems(context, baseURL);

    await runTest(context);

    expect(problems).toEqual([]);
  },

  /** The app, already open and empty, with storage separate from that of `page`. */
  async secondPhone({ browser, baseURL }, runTest) {
    const page = await browser.newPage();
    const problems = await collectProblems(page.context(), baseURL);
    await openApp(page);

    await runTest(page);

    await page.close();
    expect(problems).toEqual([]);
  },
});

export { expect };
