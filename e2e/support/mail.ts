import {expect, test} from '@playwright/test';
import {existsSync, readFileSync} from 'node:fs';

/** Waits for the dev mailer to write an e-mail to `recipient`, and returns the latest one. */
export async function waitForEmail(recipient: string): Promise<string> {
  const {databaseName} = test.info().config.metadata;
  const path = `server/instance/${databaseName}/mail/${recipient}.txt`;
  await expect
    .poll(() => existsSync(path) && readFileSync(path, 'utf8'))
    .toBeTruthy();
  return readFileSync(path, 'utf8');
}
