import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './renderApp';
import { getLatestCode } from './testApi';

export async function signInWithCode(email) {
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', await getLatestCode(email));
}

/** Creates an account through the screens, without a password. */
export async function completeSignUp({ email, displayName, handle }) {
  await signInWithCode(email);
  await fillField('Display name', displayName);
  await fillField('Handle', handle);
  await pressButton('Continue');
  await pressButton('Not now');
}
