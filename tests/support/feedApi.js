import { createUser } from './testApi';

/** Returns two new accounts on the real API: `user`, who follows `friend`, Maya. */
export async function createFollowPair() {
  const user = await createUser({ displayName: 'Noor' });
  const friend = await createUser({ displayName: 'Maya' });
  await user.put(`/follow/${friend.id}`);
  return { user, friend };
}
