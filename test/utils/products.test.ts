import { listProducts } from '../../src/utils/products';
import { buildLook, buildPhoto, buildTag } from '../support/factories';

it('lists a product that is tagged on two photos once, with its coupon', () => {
  const couponTag = buildTag({ name: 'trench', couponCode: 'SPRING-10' });
  const look = buildLook({
    photos: [
      buildPhoto({ tags: [buildTag({ name: 'Trench' })] }),
      buildPhoto({ tags: [couponTag] }),
    ],
  });

  expect(listProducts(look).map(({ tag }) => tag)).toEqual([couponTag]);
});

it('lists two products that share a link', () => {
  const tags = [buildTag({ name: 'Blazer' }), buildTag({ name: 'Trousers' })];

  const products = listProducts(buildLook({ photos: [buildPhoto({ tags })] }));

  expect(products.map(({ tag }) => tag)).toEqual(tags);
});
