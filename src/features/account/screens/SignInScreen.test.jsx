import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createAccountServices } from '../../../../dev/testing/accountServices';
import { TEST_EMAIL } from '../../../../dev/testing/backupDevices';
import { pressButton } from '../../../../dev/testing/pressButton';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';

let services;

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(50);
}

const enterCode = (code) => enterText('Six-digit code', code);
const readCode = () => services.server.readSignInCode(TEST_EMAIL);

async function submitEmail(email = TEST_EMAIL) {
  await enterText('Email address', email);
  await pressButton('Send code');
}

beforeEach(async () => {
  services = await createTestServices(await createAccountServices());
  await renderApp(services, 'SignIn');
});

test('a complete code in full-width digits signs in', async () => {
  await submitEmail();

  await enterCode(readCode().replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]));

  expect(await services.tokenStorage.getToken()).toEqual(expect.any(String));
  expect(screen.queryByText('Check your email')).toBeNull();
});

test('a malformed address is not sent', async () => {
  await submitEmail('user@example');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(services.transport.listRequests('POST /auth/request-code')).toEqual([]);
});

test('a wrong code shows "code incorrect"', async () => {
  await submitEmail();

  await enterCode('000000');

  expect(screen.getByText(/^Code incorrect/)).toBeOnTheScreen();
});

test('after too many attempts, a resent code signs in', async () => {
  await submitEmail();
  for (let index = 0; index < 6; index += 1) await enterCode(`00000${index}`);
  expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();

  await pressButton('Send a new code');
  await enterCode(readCode());

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

test('a rate limit says how long to wait', async () => {
  await submitEmail();

  for (let index = 0; index < 5; index += 1) await pressButton('Send a new code');

  expect(screen.getByText('Too many attempts. Try again in 60 min.')).toBeOnTheScreen();
});

test.each([
  [AxiosError.ERR_NETWORK, /^Couldn’t reach the server/],
  [AxiosError.ECONNABORTED, /^The server took too long/],
])('%s leaves the user signed out, with a retry button', async (axiosCode, expectedMessage) => {
  await submitEmail();
  services.transport.interceptNextRequest('POST /auth/verify', () => {
    throw new AxiosError('Failed', axiosCode);
  });
  await enterCode(readCode());
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();

  await pressButton('Try again');

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});
