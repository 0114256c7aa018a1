import { Platform } from 'react-native';
import { openShop, PASSWORD } from '../../../server/test/support/client';
import { media } from './support/media';
import { phone } from './support/phone';
import { eventually, fill, launch, see, tap, withPhoneAndServer } from './support/running-app';

const server = withPhoneAndServer();
const ORDER = /^#1 Samsung A52/;
let owner;
let repair;

const photosOf = async ({ id }) => (await owner.get(`/repairs/${id}`)).photos;
const expectPhotos = (order, count) => eventually(async () => expect(await photosOf(order)).toHaveLength(count));

async function openScanner() {
  await tap('Repairs', 'tab');
  await tap('Scan a slip or label');
}

async function scan(code) {
  await openScanner();
  await eventually(() => media.show(code));
}

async function openPhotoSheet() {
  await scan(repair.reference);
  await tap('Add photo');
}

async function killBehindCamera() {
  media.next = 'killed';
  await tap('Take photo');
  await eventually(() => expect(media.next).toBeNull());
}

beforeEach(async () => {
  media.reset();
  owner = await openShop(server);
  const { id: customerId } = await owner.write('createCustomer', { name: 'Ahmed Ali' });
  repair = await owner.write('createRepair', { customerId, brand: 'Samsung', model: 'A52', reportedFault: 'Cracked' });
  launch();
  await fill({ 'Server address': server.url, 'E-mail': owner.email, Password: PASSWORD });
  await tap('Sign in');
});

test('a photo taken offline outlives a restart and a cleared cache folder, is sent, and is fetched again to share', async () => {
  await openPhotoSheet();
  phone.isOnline = false;
  await tap('Take photo');
  await tap('Photo 1 of 1 · Not sent yet');
  expect(media.saved).toMatchObject({ width: 1200, height: 1600, format: 'jpeg' });

  const clearCacheFolder = () => media.filesIn('cache').forEach((uri) => media.files.delete(uri));
  clearCacheFolder();
  launch();
  phone.isOnline = true;
  await expectPhotos(repair, 1);
  await eventually(() => expect(media.filesIn('document')).toEqual([]));

  clearCacheFolder();
  await scan('1');
  await tap('Photo 1 of 1');
  await tap('Share');
  await eventually(() => expect(phone.shared).toEqual([expect.stringMatching(/\/1-\w+\.jpg$/)]));
  expect(Buffer.from(media.files.get(phone.shared[0]).bytes)).toEqual(media.JPEG);
});

test('with the camera denied, a typed number finds the order and the library adds even a grainy picture', async () => {
  media.allowsCamera = false;
  await openScanner();
  await see(/The camera is not allowed/);
  await fill({ 'Or type the code': '1' });
  await tap('Use this code');
  await tap('Add photo');
  await tap('Take photo');
  await see('Open settings');

  media.next = [media.addPicture({ fullBytes: 2_000_000 })];
  await tap('From library');
  await expectPhotos(repair, 1);
  expect(media.saved.compress).toBe(0.4);
});

test('an intake comes back after the app is killed behind the camera, and its passcode was never on disk', async () => {
  await tap('New repair');
  await fill({
    Customer: 'ahm',
    Brand: 'Apple',
    Model: 'iPhone 13',
    'Reported fault': 'No power',
    'Passcode note': 'zigzag',
  });
  await tap(/Ahmed Ali/);
  await tap('Take photo');
  await tap('Remove photo 1');
  await tap('Keep it');
  await killBehindCamera();
  expect([...phone.storage.values()].join()).not.toContain('zigzag');

  launch();
  await see('Your intake is back as you left it');
  await see('Ahmed Ali');
  await tap('Save repair');
  await see(/^#2 Apple iPhone 13/);
  // Only Android's camera is another app, which finishes its picture regardless.
  await expectPhotos((await owner.list('/repairs'))[0], Platform.OS === 'android' ? 2 : 1);
});

if (Platform.OS === 'android')
  test('a picture finished after the app was killed goes to its order', async () => {
    await openPhotoSheet();
    await killBehindCamera();
    launch();
    await see(ORDER);
    await expectPhotos(repair, 1);
  });

test('the device keeps the newest 200 photos, and none after signing out', async () => {
  for (let age = 0; age < 200; age++) media.files.set(`file:///cache/photos/${age}.jpg`, { lastModified: -age });
  await openPhotoSheet();
  await tap('Take photo');
  await tap('Photo 1 of 1');
  expect(media.filesIn('cache')).toHaveLength(200);
  expect(media.filesIn('cache')).not.toContain('file:///cache/photos/199.jpg');

  launch();
  await tap('Settings');
  await tap('Sign out');
  await eventually(() => expect(media.filesIn('cache')).toEqual([]));
});
