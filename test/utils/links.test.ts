import { getLinkHost } from '../../src/utils/links';

describe('getLinkHost', () => {
  it('returns the lower-case host without www', () => {
    expect(getLinkHost('Https://WWW.Shop.example/Coat')).toBe('shop.example');
  });

  it('encodes a host with a Cyrillic homoglyph as Punycode', () => {
    expect(getLinkHost('https://\u0430pple.example/coat')).toBe('xn--pple-43d.example');
  });
});
