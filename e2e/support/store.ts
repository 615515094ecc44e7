import type {Page} from '@playwright/test';
import type {StoreMode} from '../../dev/purchases/FakePurchases';

export async function setStoreMode(page: Page, mode: StoreMode) {
  await page.evaluate(
    newMode => window.previewControls.purchases.setMode(newMode),
    mode,
  );
}

export function getChargeCount(page: Page) {
  return page.evaluate(() => window.previewControls.purchases.getChargeCount());
}

export async function pressSubscribe(page: Page) {
  await page.getByRole('button', {name: /^Subscribe for/}).click();
}

export async function pressRestore(page: Page) {
  await page.getByRole('button', {name: 'Restore purchases'}).click();
}
