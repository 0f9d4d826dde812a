import sharp from 'sharp';

export function createPhoto(format = 'jpeg') {
  const create = { width: 900, height: 600, channels: 3, background: 'teal' };
  return sharp({ create })
    .withExif({ IFD0: { Artist: 'Robin' } })
    .toFormat(format)
    .toBuffer();
}

export function uploadAvatar(user, buffer) {
  return user.put('/me/avatar').attach('file', buffer, 'photo.jpg');
}
