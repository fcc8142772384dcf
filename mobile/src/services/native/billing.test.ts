import { SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { nativeBilling } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({ fetchPrice: jest.fn(), purchaseProduct: jest.fn() }));

const createNativeError = code => Object.assign(new Error('Native rejection'), { code });
const purchaseSupporter = () => nativeBilling.purchase(SUPPORTER_PRODUCT_ID, 'user-id');

test("lists Supporter at the store's price", async () => {
  NativeBilling.fetchPrice.mockResolvedValue('9,99 €');

  expect(await nativeBilling.products()).toEqual([{ id: SUPPORTER_PRODUCT_ID, displayPrice: '9,99 €' }]);
});

test.each([null, undefined])('lists no product when the price is %s', async price => {
  NativeBilling.fetchPrice.mockResolvedValue(price);

  expect(await nativeBilling.products()).toEqual([]);
});

test('returns the token of a purchase', async () => {
  NativeBilling.purchaseProduct.mockResolvedValue('2000000001');

  expect(await purchaseSupporter()).toEqual({ outcome: 'purchased', token: '2000000001' });
});

test.each(['cancelled', 'pending'])('treats the rejection %s as an outcome', async code => {
  NativeBilling.purchaseProduct.mockRejectedValue(createNativeError(code));

  expect(await purchaseSupporter()).toEqual({ outcome: code });
});

test('rejects when the store fails', async () => {
  NativeBilling.purchaseProduct.mockRejectedValue(createNativeError('store_error'));

  await expect(purchaseSupporter()).rejects.toMatchObject({ code: 'store_error' });
});
