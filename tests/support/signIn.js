import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './renderApp';
import { getLatestCode } from './testApi';

export async function signInWithCode(email) {
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', await getLatestCode(email));
}
