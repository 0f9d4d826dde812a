import { captureScreen } from '../support/browser/captureScreen';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  getVisibleText,
  navigateTo,
  tapButton,
  test,
} from '../support/browser/test';
import { postAlbumList, postList, postNumberedList } from '../support/listApi';
import { createUser, signInUser } from '../support/testApi';

const LONG_NAME = 'Maximiliane Featherstonehaugh 宇多田';

async function openCompare(page, user) {
  const params = { user: (await signInUser('maya@example.com')).session.user };
  await openScreen(page, 'Compare', { user, params });
  return params;
}

async function openListCompare(page, user, otherList) {
  await openScreen(page, 'ListView', {
    user,
    params: { listId: otherList.id },
  });
  await tapButton(page, 'Compare');
}

async function postConcertList(user, visibilities) {
  const { body: venue } = await user.post('/venues', {
    name: 'Paradiso',
    city: 'Amsterdam',
  });
  const refIds = [];
  for (const [headlinerText, visibility] of Object.entries(visibilities)) {
    const { body: concert } = await user.post('/concerts', {
      type: 'concert',
      headlinerText,
      visibility,
      attendedOn: '2025-06-14',
      venueId: venue.id,
      experienceRating: 9,
      venueRating: 8,
    });
    refIds.push(concert.id);
  }
  return postList(user, refIds, { kind: 'concert', title: 'Best nights out' });
}

test('taste match', async ({ page }) => {
  const params = await openCompare(page, await signInUser('noor@example.com'));
  await captureScreen(page, 'compare');
  await getVisibleText(page, 'You both love').evaluate(heading =>
    heading.scrollIntoView(),
  );
  await captureScreen(page, 'compare-scrolled');
  await tapButton(page, 'Back');
  await disconnectApi(page);
  await navigateTo(page, 'Compare', params);
  await captureScreen(page, 'compare-offline');
});

test('too few common items', async ({ page }) => {
  await openCompare(page);
  await captureScreen(page, 'compare-no-match');
});

for (const [state, interceptRequests] of [
  ['loading', suspendRequests],
  ['error', failRequests],
]) {
  test(`taste match: ${state}`, async ({ page }) => {
    await interceptRequests(page, '/compare/*');
    await openCompare(page);
    await captureScreen(page, `compare-${state}`);
  });
}

test('album lists', async ({ page }) => {
  const user = await createUser();
  await postAlbumList(
    user,
    ['Vespertine', 'Blue', 'Blonde', 'Dummy', 'Ctrl', 'Kid A', 'Aja'],
    { title: 'Albums of my life' },
  );
  await postAlbumList(user, ['Currents']);
  const otherList = await postAlbumList(
    await createUser({ displayName: 'Maya' }),
    ['Kid A', 'Blue', 'Souvlaki', 'Aja', 'Voodoo', 'Vespertine', 'Dummy'],
    { title: 'Desert island' },
  );
  await openListCompare(page, user, otherList);
  await captureScreen(page, 'compare-lists-choice');
  await tapButton(page, /^Albums of my life/);
  await captureScreen(page, 'compare-lists');
});

test('long lists', async ({ page }) => {
  const user = await createUser();
  const { entries } = await postNumberedList(user, 40);
  const refIds = entries.map(entry => entry.refId).sort();
  const otherList = await postList(
    await createUser({ displayName: LONG_NAME }),
    refIds,
  );
  await openListCompare(page, user, otherList);
  await captureScreen(page, 'compare-lists-long');
  await tapButton(page, 'See all 40 in common');
  await captureScreen(page, 'compare-lists-all');
});

test('concert lists with a private show', async ({ page }) => {
  const user = await createUser();
  await postConcertList(user, {
    Mitski: 'public',
    'Godspeed You! Black Emperor': 'public',
    Low: 'public',
  });
  const otherList = await postConcertList(
    await createUser({ displayName: LONG_NAME }),
    {
      'Godspeed You! Black Emperor': 'public',
      Low: 'private',
      Mitski: 'public',
      宇多田ヒカル: 'public',
    },
  );
  await openListCompare(page, user, otherList);
  await captureScreen(page, 'compare-lists-concerts');
});

test('no list of the kind', async ({ page }) => {
  const otherList = await postAlbumList(await createUser(), ['Aja', 'Blue']);
  await openListCompare(page, await createUser(), otherList);
  await captureScreen(page, 'compare-lists-none');
});
