import { createUser } from '../testApi';
import { getControl, navigateTo, openApp } from './test';

/** Opens the screen `routeName` for `user`, by default a new one, and returns that user. */
export async function openScreen(page, routeName, { user, params } = {}) {
  const signedInUser = user ?? (await createUser());
  await openApp(page, signedInUser);
  await getControl(page, 'tab', 'Feed').waitFor();
  await navigateTo(page, routeName, params);
  return signedInUser;
}
