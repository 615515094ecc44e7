import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import {accountScenarios} from './screens/account';
import {billingScenarios} from './screens/billing';
import {coachingScenarios} from './screens/coaching';
import {communityScenarios} from './screens/community';
import {editorScenarios} from './screens/editor';
import {libraryScenarios} from './screens/library';
import {notificationScenarios} from './screens/notifications';
import {playerScenarios} from './screens/player';
import {programmeScenarios} from './screens/programme';
import {progressScenarios} from './screens/progress';
import {openApp} from './support/app';
import {findLayoutProblems} from './support/layoutAudit';
import {test} from './support/test';

const scenariosByArea = {
  account: accountScenarios,
  billing: billingScenarios,
  coaching: coachingScenarios,
  community: communityScenarios,
  editor: editorScenarios,
  library: libraryScenarios,
  notifications: notificationScenarios,
  player: playerScenarios,
  programme: programmeScenarios,
  progress: progressScenarios,
};

const REFERENCE_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 360, height: 740};
const VARIANTS = [
  {
    name: 'light',
    size: REFERENCE_PHONE,
    appearance: 'light',
    textScale: 'normal',
    fontScale: 1,
  },
  {
    name: 'dark',
    size: REFERENCE_PHONE,
    appearance: 'dark',
    textScale: 'normal',
    fontScale: 1,
  },
  {
    name: 'xl',
    size: SMALL_PHONE,
    appearance: 'light',
    textScale: 'xl',
    fontScale: 1,
  },
  {
    name: 'xl-200',
    size: SMALL_PHONE,
    appearance: 'light',
    textScale: 'xl',
    fontScale: 2,
  },
];

const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

async function emulateSafeArea(page: Page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 47, bottom: 24},
  });
}

async function applyVariant(
  page: Page,
  {size, appearance, textScale, fontScale},
  isLandscape: boolean,
) {
  await page.setViewportSize(
    isLandscape ? {width: size.height, height: size.width} : size,
  );
  await page.evaluate(
    async settings => {
      window.previewControls.setPreferences({
        appearance: settings.appearance,
        textScale: settings.textScale,
      });
      window.previewControls.setSystemFontScale(settings.fontScale);
      await document.fonts.ready;
      // One frame each for the render, the layout events that it causes, and their render.
      for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
        await new Promise(requestAnimationFrame);
      }
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(
            animation => animation.effect.getTiming().iterations !== Infinity,
          )
          .map(animation => animation.finished),
      );
    },
    {appearance, textScale, fontScale},
  );
}

/** Does not wait for `subject`: a loading state ends when its request times out. */
async function scrollIntoView(subject: Locator) {
  await subject.evaluateAll(elements =>
    elements[0]?.scrollIntoView({block: 'center'}),
  );
}

async function findSeriousViolations(page: Page) {
  // Captions are drawn by the app, and scroll views are reached by touch rather than keyboard.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .disableRules(['video-caption', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

test.use({reducedMotion: 'reduce'});

test.describe('acceptance check 11: text size', () => {
  for (const [area, scenarios] of Object.entries(scenariosByArea)) {
    for (const [name, openScenario] of Object.entries(scenarios)) {
      test(`${area}/${name}`, async ({page}) => {
        await emulateSafeArea(page);
        const subject = await openScenario(page);
        const isLandscape =
          page.viewportSize().width > page.viewportSize().height;

        for (const variant of VARIANTS) {
          await applyVariant(page, variant, isLandscape);
          if (subject) {
            await scrollIntoView(subject);
          }
          if (screenshotDirectory) {
            await page.screenshot({
              path: `${screenshotDirectory}/${area}/${name}.${variant.name}.png`,
            });
          }
          expect
            .soft(await page.evaluate(findLayoutProblems), variant.name)
            .toEqual([]);
          if (variant.name === 'light') {
            expect.soft(await findSeriousViolations(page), 'axe').toEqual([]);
          }
        }
      });
    }
  }

  test('the audit reports a deliberately clipped button', async ({page}) => {
    await openApp(page);
    const button = page.getByRole('button', {name: 'Create an account'});
    await button.evaluate(element =>
      Object.assign(element.style, {
        minHeight: 0,
        height: '12px',
        padding: 0,
        overflow: 'hidden',
      }),
    );

    expect(await page.evaluate(findLayoutProblems)).toContain(
      'text is clipped: Create an account',
    );
  });
});
