import { findPhotos } from '../../src/services/archives/photos/findPhotos.js';
import { loadPhotoBytes } from '../../src/services/archives/photos/photoFiles.js';
import { findPlace } from '../../src/services/register/places.js';
import { PHOTOGRAPH, startLibrary, surveyOf } from '../standIns/library.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';

const register = openSampleRegister();
const place = findPlace(register, '85002934');

test('finds the photographs of a surveyed place', async () => {
  await connect(startLibrary({ surveys: [surveyOf(place)] }));
  const photos = await findPhotos(register, place);
  expect(photos).toHaveLength(3);
  expect((await loadPhotoBytes(photos[0].thumbUrl)).bytes).toHaveLength(PHOTOGRAPH.length);
});
