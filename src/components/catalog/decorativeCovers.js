/** Items that exist only to give illustrations their generated covers. */
export const DECORATIVE_COVERS = [
  'Blue',
  'Rumours',
  'Kid A',
  'Vespertine',
  'Horses',
  'Illmatic',
  'Currents',
  'Voodoo',
  'Aja',
  'Dummy',
  'Ctrl',
  'Souvlaki',
  'Blonde',
  'Tapestry',
  'Discovery',
  'Grace',
].map(title => ({ kind: 'album', title }));
