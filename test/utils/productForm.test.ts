import { BLANK_PRODUCT, productFormSchema, upperCaseCouponCode } from '../../src/utils/productForm';

const VALID_PRODUCT = { ...BLANK_PRODUCT, url: 'https://shop.example', name: 'Knot tee' };

function getFirstError(fields: object) {
  return productFormSchema.safeParse({ ...VALID_PRODUCT, ...fields }).error?.issues[0].message;
}

it.each([
  'Https://Shop.example/Tee',
  '  https://shop.example/tee\n',
  'https://shop.example/@mia?ref=a@b#top',
  'https://bücher.example/größe',
])('accepts the link %j', (url) => {
  expect(getFirstError({ url })).toBeUndefined();
});

it.each([
  ['', 'Link must start with https'],
  ['shop.example', 'Link must start with https'],
  ['http://shop.test', 'Link must start with https'],
  ['javascript:alert(1)', 'Link must start with https'],
  ['https://mia:secret@shop.example', "Link can't include a user name or password"],
  ['https://', 'Enter a valid link'],
  ['https:///shop.example', 'Enter a valid link'],
  ['https://shop.example\\tee', 'Enter a valid link'],
  ['https://shop.example/knot tee', 'Enter a valid link'],
])('refuses the link %j with "%s"', (url, expectedMessage) => {
  expect(getFirstError({ url })).toBe(expectedMessage);
});

it.each([
  ['url', 2048, 'https://shop.example/'],
  ['name', 80, ''],
  ['brand', 60, ''],
  ['priceText', 30, ''],
  ['couponCode', 30, ''],
])('limits %s to %i characters', (field, maxLength, prefix) => {
  expect(getFirstError({ [field]: prefix.padEnd(maxLength, 'A') })).toBeUndefined();
  expect(getFirstError({ [field]: prefix.padEnd(maxLength + 1, 'A') })).toBe(
    `Use ${maxLength} characters or fewer`,
  );
});

it('upper-cases only the ASCII letters of a coupon code', () => {
  expect(upperCaseCouponCode('gruß-10')).toBe('GRUß-10');
});
