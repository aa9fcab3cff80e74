import {
  callApi,
  createUser,
  expect,
  signIn,
  submitIdentity,
  takeIdentityPhotos,
  test,
  type TestUser,
} from './support';
import { API_URL } from './support/environment';

let sam: TestUser;

test.beforeEach(async ({ page }) => {
  sam = await createUser({ kycStatus: 'none' });
  await signIn(page, sam, '/onboarding');
});

test('an applicant under 18 is rejected with the reason', async ({ page }) => {
  await submitIdentity(page, { dateOfBirth: `${new Date().getFullYear() - 17}-01-01` });

  await expect(page.getByTestId('verification-rejected')).toContainText('18 or older');
});

test('a rejected applicant corrects their details and is verified', async ({ page }) => {
  await submitIdentity(page, { legalName: 'Sam Reject' });
  await page.getByRole('button', { name: 'Try again' }).click();

  await page.getByRole('textbox', { name: 'Legal name' }).fill('Sam Taylor');
  await takeIdentityPhotos(page);
  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByTestId('verification-verified')).toBeVisible();
  expect(await callApi(sam, 'GET /me')).toMatchObject({ legalName: 'Sam Taylor', country: 'PT' });
});

test('approval in the console reaches the waiting phone', async ({ page, secondPage }) => {
  await submitIdentity(page, { legalName: 'Sam Review' });
  await expect(page.getByRole('heading', { name: 'We’re taking a closer look' })).toBeVisible();
  await secondPage.request.post(`${API_URL}/dev/reviewers`);
  await secondPage.goto(`${API_URL}/console/kyc/submission/?q=${sam.user.email}`);
  await secondPage.getByRole('link', { name: 'Sam Review' }).click();

  await secondPage.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByTestId('verification-verified')).toBeVisible();
});

test('leaving Onboarding shows a locked Home', async ({ page }) => {
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});
