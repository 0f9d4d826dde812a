const JONI_MITCHELL = { id: 1, name: 'Joni Mitchell' };

function buildArtists(artists) {
  const elements = artists.map(
    ({ id, name, join = '' }) =>
      `<artist><id>${id}</id><name>${name}</name><anv/><join>${join}</join></artist>`,
  );
  return `<artists>${elements.join('')}</artists>`;
}

function buildTracks(tracks) {
  const elements = tracks.map(
    ({ position = '', title, artists = [], subTracks = [] }) => `
      <track>
        <position>${position}</position><title>${title}</title>${buildArtists(artists)}
        <sub_tracks>${buildTracks(subTracks)}</sub_tracks>
      </track>`,
  );
  return elements.join('');
}

export function buildMaster({
  id = 10,
  title = 'Blue',
  year = 1971,
  artists = [JONI_MITCHELL],
} = {}) {
  return `
    <master id="${id}">
      <videos><video><title>Video title</title></video></videos>
      ${buildArtists(artists)}<year>${year}</year><title>${title}</title>
    </master>`;
}

export function buildRelease({
  id = 100,
  masterId = 10,
  isMainRelease = false,
  title = 'Blue',
  released = '1971-06-00',
  format = 'Album',
  artists = [JONI_MITCHELL],
  tracks = [{ position: 'B3', title: 'River' }],
} = {}) {
  return `
    <release id="${id}">
      ${buildArtists(artists)}<title>${title}</title>
      <extraartists><artist><id>99</id><name>Henry Lewy</name></artist></extraartists>
      <formats><format><descriptions><description>${format}</description></descriptions></format></formats>
      <released>${released}</released>
      <master_id is_main_release="${isMainRelease}">${masterId}</master_id>
      <tracklist>${buildTracks(tracks)}</tracklist>
    </release>`;
}
