import { moveEntry, selectLists } from '../../src/store/lists';
import { createVenue } from '../../src/store/venues';
import { selectMutations } from '../../src/sync/queueSlice';
import { saveConcert } from '../support/concertFixtures';
import { createDevice } from '../support/createDevice';
import { getList } from '../support/listApi';
import { saveList } from '../support/listFixtures';
import { createUser } from '../support/testApi';

/** Saves a list of `contents` and moves the last one to the top. */
async function saveReorderedList(device, kind, contents) {
  const list = await saveList(device, contents, { kind });
  await device.dispatch(moveEntry(list.entries.at(-1), 1));
  return list;
}

async function createVenueAsOtherUser({ name, city }) {
  const otherUser = await createUser();
  const response = await otherUser.post('/venues', {
    name: name.toUpperCase(),
    city,
  });
  return response.body;
}

test.each([
  ['the venue is new', venue => venue],
  ['another user created the venue meanwhile', createVenueAsOtherUser],
])(
  'a venue, a festival and two lists made offline sync after a restart when %s',
  async (description, getServerVenue) => {
    const user = await createUser();
    const [knownVenue] = (await user.get('/venues?q=paradiso')).body.items;
    const device = await createDevice(user.session);
    const knownConcert = await saveConcert(device, { venue: knownVenue });
    await device.syncOnce();
    device.services.network.setConnected(false);
    const venue = await device.dispatch(
      createVenue({ name: `Field ${user.handle}`, city: 'Pilton' }),
    );
    const festival = await saveConcert(device, { type: 'festival', venue });
    const venueList = await saveReorderedList(device, 'venue', [
      { venue: knownVenue },
      { venue },
    ]);
    const concertList = await saveReorderedList(device, 'concert', [
      { concert: knownConcert },
      { concert: festival },
    ]);
    await device.syncOnce();
    const { id: venueId } = await getServerVenue(venue);

    const restartedDevice = await device.restartProcess();
    restartedDevice.services.network.setConnected(true);
    await restartedDevice.syncOnce();

    const serverLists = [
      await getList(user, concertList.id),
      await getList(user, venueList.id),
    ];
    expect(serverLists.map(list => list.entries)).toMatchObject([
      [
        { concert: { id: festival.id, type: 'festival', venueId } },
        { refId: knownConcert.id },
      ],
      [{ refId: venueId }, { refId: knownVenue.id }],
    ]);
    expect(serverLists).toMatchObject(restartedDevice.select(selectLists));
    expect(restartedDevice.select(selectMutations)).toEqual([]);
  },
);
