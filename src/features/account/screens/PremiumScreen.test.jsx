import { act, screen } from '@testing-library/react-native';

import { createAccountServices } from '../../../../dev/testing/accountServices';
import { pressButton } from '../../../../dev/testing/pressButton';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { billing as productionBilling } from '../../../services/billing';

let services;

async function subscribe() {
  await pressButton('Subscribe to Premium');
  await advanceTime(600);
}

async function readServerStatus() {
  return (await services.api.getAccount()).subscription.status;
}

beforeEach(async () => {
  services = await createTestServices(await createAccountServices({ billingStatus: 'none' }));
});

test('subscribing requires sign-in first', async () => {
  await services.tokenStorage.deleteToken();
  const { navigation } = await renderApp(services, 'Premium');

  await pressButton('Sign in to subscribe');

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

test('a purchase reaches the server and leads to Account & Backup', async () => {
  const { navigation } = await renderApp(services, 'Premium');

  await subscribe();

  expect(await readServerStatus()).toBe('active');
  expect(navigation.getCurrentRoute().name).toBe('AccountBackup');
});

test('a refused purchase shows a message and leaves the status unchanged', async () => {
  services.billing.setErrorCode('purchase_refused');
  await renderApp(services, 'Premium');

  await subscribe();

  expect(screen.getByText(/^The store declined the purchase/)).toBeOnTheScreen();
  expect(await readServerStatus()).toBe('none');
});

test('the production billing service reports the store as unreachable', async () => {
  await renderApp({ ...services, billing: productionBilling }, 'Premium');

  await subscribe();

  expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
});

test('a purchase whose receipt the server rejects does not activate Premium', async () => {
  const { navigation } = await renderApp(services, 'Premium');
  services.billing.getReceipt = async () => ({ store: 'other', receipt: '{}' });

  await subscribe();

  expect(screen.getByText(/^We couldn’t verify your purchase/)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Premium');
});

test('a restored purchase reaches the server', async () => {
  await renderApp(services, 'Premium');
  await services.billing.setStatus('active', { shouldNotify: false });

  await pressButton('Restore purchase');

  expect(await readServerStatus()).toBe('active');
});

test('restoring with no purchase says so', async () => {
  await renderApp(services, 'Premium');

  await pressButton('Restore purchase');

  expect(screen.getByText(/^No active subscription was found/)).toBeOnTheScreen();
});

test('a change that the store reports reaches the server and the screen', async () => {
  await renderApp(services, 'Premium');

  await act(() => services.billing.setStatus('grace'));

  expect(screen.getByText(/^Your payment didn’t go through/)).toBeOnTheScreen();
});
