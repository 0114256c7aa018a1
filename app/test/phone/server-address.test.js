import { Server } from '../../src/data/sync/api';
import { signIn } from '../../src/data/session';

const person = { email: 'noura@example.com', password: 'correct horse battery' };

afterEach(() => jest.restoreAllMocks());

test.each(['http://shop.test', ' HTTP://shop.test/ '])(
  'a release build refuses "%s" before any call, and says why',
  async (typed) => {
    jest.spyOn(Server.prototype, 'call').mockRejectedValue(new Error('It made a call'));
    jest.replaceProperty(globalThis, '__DEV__', false);
    await expect(signIn(typed, person)).rejects.toMatchObject({
      problems: [{ code: 'needs_https', field: 'serverUrl' }],
    });
  },
);
