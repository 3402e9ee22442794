import { screen, userEvent } from '@testing-library/react-native';

import { addLook } from '../../api/records';
import { pressButton } from '../../support/actions';
import { buildPhoto, buildTag } from '../../support/factories';
import { renderFeed } from '../../support/feed';
import { pressAndroidBack } from '../../support/renderApp';

it('closes only the topmost sheet on Android Back', async () => {
  await renderFeed(addLook({ photos: [buildPhoto({ tags: [buildTag({ name: 'Trench' })] })] }));
  await pressButton('Shop 1 product');
  await userEvent.press(await screen.findByText('Trench'));
  const shopButton = await screen.findByLabelText('Shop');

  await pressAndroidBack();

  expect(shopButton).not.toBeOnTheScreen();
  expect(screen.getByText('Shop the look')).toBeOnTheScreen();
});
