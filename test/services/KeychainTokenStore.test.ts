import { KeychainTokenStore } from '../../src/services/KeychainTokenStore';
import { device } from '../support/environment';

const CREDENTIALS = { accessToken: 'gho_first' };

let tokenStore;

beforeEach(async () => {
  tokenStore = new KeychainTokenStore(device.keychain);
  await tokenStore.writeCredentials(CREDENTIALS);
});

test('undoes a change of protection whose setting is not saved', async () => {
  await tokenStore.changeProtection(true, async () => false);

  expect(await device.keychain.listItems()).toEqual(['standard']);
});

test.each([
  { isProtected: true, item: 'protected' },
  { isProtected: false, item: 'standard' },
])(
  'keeps only the $item item after an interrupted change with isProtected=$isProtected',
  async ({ isProtected, item }) => {
    await device.keychain.writeItem('protected', JSON.stringify(CREDENTIALS));
    const nextTokenStore = new KeychainTokenStore(device.keychain);
    nextTokenStore.setProtection(isProtected);

    await nextTokenStore.loadCredentials();

    expect(await nextTokenStore.readCredentials()).toEqual(CREDENTIALS);
    expect(await device.keychain.listItems()).toEqual([item]);
  },
);

describe('a write while protected writes are suspended', () => {
  beforeEach(async () => {
    await tokenStore.changeProtection(true, async () => true);
    tokenStore.suspendWrites();
    await tokenStore.writeCredentials({ accessToken: 'gho_second' });
  });

  test('changes only the copy in memory', async () => {
    expect(await tokenStore.readCredentials()).toEqual({ accessToken: 'gho_second' });
    expect(await device.keychain.readCredentials()).toEqual(CREDENTIALS);
  });

  test('reaches the keychain when writes resume', async () => {
    await tokenStore.resumeWrites();

    expect(await device.keychain.readCredentials()).toEqual({ accessToken: 'gho_second' });
  });

  test('is discarded by a deletion', async () => {
    await tokenStore.deleteCredentials();

    await tokenStore.resumeWrites();

    expect(await device.keychain.listItems()).toEqual([]);
  });
});
