import { randomUUID } from 'node:crypto';

import { expect, failRequests, requestSignInCode, test } from '../support';

test('welcome and email', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await capture('welcome');

  await requestSignInCode(page, 'sam@example');
  await capture('email-invalid');

  await failRequests(page, '/auth/code');
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('email-error');
});

test('code', async ({ page, capture }) => {
  await page.goto('/');
  await requestSignInCode(page, `sam.${randomUUID().slice(0, 8)}@example.com`);
  await page.getByLabel('Six-digit code').fill('4827');
  await capture('code');

  await page.getByLabel('Six-digit code').fill('482700');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('code-refused');
});
