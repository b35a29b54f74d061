import { test } from '@playwright/test';

import { getDemoCompany } from '../../dev/demoNames';
import { PreviewPage } from '../PreviewPage';

type Capture = (stateName: string) => Promise<void>;

const ANIMATION_DURATION_MS = 700;
const HIDE_BUNDLER_INDICATOR = '.__expo_fast_refresh { display: none !important }';

const PHONE_VARIANTS = [
  { name: 'en-light', language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'ja-dark', language: 'ja', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
] as const;

const SIZE_VARIANTS = [
  { name: 'en-dark-320', language: 'en', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { name: 'ja-light-320', language: 'ja', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { name: 'ja-light-tablet', language: 'ja', colorScheme: 'light', viewport: { width: 820, height: 1180 } },
] as const;

export const DEMO = { demo: 24 };

/** Runs `run` in each variant. Dense scenarios also run at 320 dp and on a tablet. */
export function defineScenario(
  scenarioName: string,
  run: (app: PreviewPage, capture: Capture) => Promise<void>,
  { isDense = false } = {},
) {
  for (const { name, language, colorScheme, viewport } of isDense
    ? [...PHONE_VARIANTS, ...SIZE_VARIANTS]
    : PHONE_VARIANTS) {
    test.describe(name, () => {
      test.use({ colorScheme, viewport, deviceScaleFactor: 2 });
      test(scenarioName, async ({ page }) => {
        await run(new PreviewPage(page, language), async (stateName) => {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: `screenshots/${name}/${scenarioName}-${stateName}.png`,
            style: HIDE_BUNDLER_INDICATOR,
          });
        });
      });
    });
  }
}

export function getDemoName(app: PreviewPage, clientIndex: number) {
  return getDemoCompany(clientIndex, app.language).tradeName;
}

export async function openDemoClient(app: PreviewPage, clientIndex: number) {
  await app.openTab('clients');
  await app.fillField('clientList.search', getDemoName(app, clientIndex));
  await app.tapRow(getDemoName(app, clientIndex));
}
