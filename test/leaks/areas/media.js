import { mediaIdIn } from '@levelpitch/backend/src/services/media/links.js';
import { dataOf } from '../../support/client.js';
import { CAMERA, photo } from '../../support/photos.js';

export async function createFixtures({ viewers, markers }) {
  markers.addValue('photo.metadata', CAMERA, []);
  const photoBytes = await photo();
  return { photoBytes, unusedUpload: await dataOf(viewers.owner.upload(photoBytes)) };
}

const getPhotoParams = ({ photoUrl }) => ({ id: mediaIdIn(photoUrl) });
const getPhotoSignature = ({ photoUrl }) => new URL(photoUrl).searchParams;

export const ROUTES = {
  'POST /media': { request: ({ photoBytes }) => ({ file: photoBytes }) },
  'GET /media/{id}': [
    {
      request: ({ profiles: { anonymous } }) => ({
        params: getPhotoParams(anonymous),
        query: getPhotoSignature(anonymous),
      }),
    },
    {
      request: ({ profiles: { anonymous, hiddenFields } }) => [
        { params: getPhotoParams(hiddenFields) },
        { params: getPhotoParams(hiddenFields), query: getPhotoSignature(anonymous) },
      ],
      allowed: [],
    },
  ],
  // A file cannot pass to another account, nor be shared by two actors of one account.
  'PATCH /profiles/{id}': {
    request: ({ viewers, profiles, unusedUpload }) => [
      { params: viewers.stranger, body: { photoUrl: unusedUpload.url } },
      { params: profiles.unlockedOnly, body: { photoUrl: profiles.anonymous.photoUrl } },
    ],
    allowed: [],
  },
};
