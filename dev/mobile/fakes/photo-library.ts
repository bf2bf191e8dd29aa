import type { PhotoLibrary, PickedPhoto } from '@golden-hour/mobile/src/services/photo-library';
import type { FakeDialogs } from './dialogs';
import { encodeExif } from './exif';

const thumbnail = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAAMCAIAAAAs6UAAAAAAGUlEQVQI12OICqhg4uNiYOLnYiBI83MxAABN/gJHzEAiXQAAAABJRU5ErkJggg==',
  image: { width: 1, height: 2, data: Uint8Array.of(250, 190, 120, 255, 90, 80, 120, 255) },
};
const SUNSET_TIME = { localDateTime: '2026:09:12 19:20:00', utcOffset: '+01:00' };

const PHOTOS: Record<string, PickedPhoto> = {
  'Sunset in the Algarve': {
    thumbnail,
    bytes: encodeExif({
      ...SUNSET_TIME,
      location: { lat: 37.023, lon: -8.996 },
      magneticHeadingDeg: 232,
    }),
  },
  'Photo without a location': { thumbnail, bytes: encodeExif(SUNSET_TIME) },
  'Photo without metadata': { thumbnail, bytes: encodeExif({}) },
  'Winter morning in Sydney': {
    thumbnail,
    bytes: encodeExif({
      localDateTime: '2026:07:01 10:30:00',
      location: { lat: -33.86, lon: 151.21 },
    }),
  },
  'Damaged file': { thumbnail: null, bytes: new Uint8Array(64) },
};

export function createFakePhotoLibrary(dialogs: FakeDialogs): PhotoLibrary {
  return {
    async pickPhoto() {
      const name = await dialogs.requestChoice({
        title: 'Photos',
        message: 'Sample files',
        labels: Object.keys(PHOTOS),
      });
      const photo = PHOTOS[name ?? ''];
      return photo ? { status: 'picked', photo } : { status: 'cancelled' };
    },
  };
}
