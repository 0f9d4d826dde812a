import { act, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';
import { launchApp } from '../../../tests/support/renderApp';

test.each([
  ['list', 'list'],
  ['log', 'log'],
  ['concert', 'show'],
  ['user', 'profile'],
])(
  'a %s link asks a signed-out user to sign in to see the %s',
  async (subjectType, noun) => {
    const { links } = await launchApp();

    await act(async () =>
      links.emitUrl(`earmark://s/${subjectType}/${generateUuid()}`),
    );

    expect(
      await screen.findByText(`Sign in to see this ${noun}.`),
    ).toBeOnTheScreen();
  },
);
