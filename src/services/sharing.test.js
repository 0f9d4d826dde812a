import { Platform, Share } from 'react-native';
import { createSharing } from './sharing';

const url = 'https://earmark.example/s/list/abc';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { message: 'Favourites', url }],
  ['android', { message: `Favourites\n${url}` }],
])('shares the URL exactly once on %s', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createSharing().shareLink({ message: 'Favourites', url });

  expect(Share.share).toHaveBeenCalledWith(expectedContent);
});
