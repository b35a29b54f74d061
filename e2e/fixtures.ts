import { expect, test as baseTest } from '@playwright/test';

import { PreviewPage } from './PreviewPage';

/** Provides the preview, and fails any test that logs an error or makes a request outside localhost. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page, context }, runTest) => {
    const requestUrls: string[] = [];
    const errorMessages: string[] = [];
    context.on('request', (request) => requestUrls.push(request.url()));
    page.on('websocket', (socket) => requestUrls.push(socket.url()));
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });

    await runTest(new PreviewPage(page));

    expect(requestUrls.filter((url) => !['localhost', ''].includes(new URL(url).hostname))).toEqual([]);
    expect(errorMessages).toEqual([]);
  },
});
