import type { Page } from '@playwright/test';

export async function enterIdentityDetails(
  page: Page,
  { legalName = 'Sam Taylor', dateOfBirth = '1992-03-14' } = {},
): Promise<void> {
  await page.getByRole('textbox', { name: 'Legal name' }).fill(legalName);
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await page.getByTestId('date-picker').fill(dateOfBirth);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Country of residence/ }).click();
  await page.getByPlaceholder('Search countries').fill('portu');
  await page.getByRole('radio', { name: 'Portugal' }).click();
}

export async function takePhoto(page: Page): Promise<void> {
  // The browser's camera reports that it is ready before its first frame.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Goes from the filled-in details to the summary. */
export async function takeIdentityPhotos(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  for (const heading of ['Photograph your ID', 'Take a selfie']) {
    await page.getByRole('heading', { name: heading }).waitFor();
    await takePhoto(page);
    await page.getByRole('button', { name: 'Use photo' }).click();
  }
}

/** Goes from the start of Onboarding to its status. */
export async function submitIdentity(
  page: Page,
  details?: Parameters<typeof enterIdentityDetails>[1],
): Promise<void> {
  await page.getByRole('button', { name: 'Get started' }).click();
  await enterIdentityDetails(page, details);
  await takeIdentityPhotos(page);
  await page.getByRole('button', { name: 'Submit' }).click();
}
