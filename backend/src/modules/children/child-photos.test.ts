import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addFamily, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { blankImage, openLink } from '../../../../test/harness/photos.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const sendPhoto = ({ parent, child }, bytes) =>
  parent.put(`/children/${child.id}/photo`).attach('photo', bytes, 'photo.jpg');

async function setPhoto(family, image = blankImage()) {
  return (await bodyOf(sendPhoto(family, await image.toBuffer()))).photoUrl;
}

async function storedFrom(image) {
  const url = await setPhoto(await addFamily(server), image);
  return sharp(await bodyOf(openLink(server, url))).metadata();
}

it('a sideways 12-megapixel photo is stored upright and small', async () => {
  const sideways = blankImage(4000, 3000).withMetadata({ orientation: 6 });

  expect(await storedFrom(sideways)).toMatchObject({ width: 480, height: 640 });
});

it('a photo loses its GPS data', async () => {
  const tagged = blankImage().withExif({ IFD3: { GPSLatitude: '51/1 30/1 3230/100' } });

  expect((await storedFrom(tagged)).exif).toBeUndefined();
});

it.each([
  ['text', 'hello'],
  ['a drawing in SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused as a photo', async (_kind, content) => {
  const refusal = await refusalOf(sendPhoto(await addFamily(server), Buffer.from(content)));

  expect(refusal).toMatchObject({ status: 400, code: 'notAnImage' });
});

it('a file over 15 MB is too large', async () => {
  await sendPhoto(await addFamily(server), Buffer.alloc(16 * 1024 * 1024)).expect(413);
});

it('a new photo deletes the old one', async () => {
  const family = await addFamily(server);
  const oldUrl = await setPhoto(family);

  await setPhoto(family);

  await openLink(server, oldUrl).expect(404);
});

it('a removed photo is deleted', async () => {
  const family = await addFamily(server);
  const url = await setPhoto(family);

  await family.parent.delete(`/children/${family.child.id}/photo`);

  await openLink(server, url).expect(404);
});

it("a photo's link is dead after half an hour", async () => {
  const url = await setPhoto(await addFamily(server));

  await server.moveClockBy({ minutes: 30, seconds: 1 });

  await openLink(server, url).expect(404);
});

it("a link's life can't be extended", async () => {
  const url = await setPhoto(await addFamily(server));

  await openLink(server, url.replace('expires=', 'expires=9')).expect(404);
});
