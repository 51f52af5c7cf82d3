import { screen } from '@testing-library/react-native';

import { button, launch, openApp } from '../../dev/testing/phone/drive';

test('asks for the disclaimer once', async () => {
  await openApp();
  screen.unmount();
  launch();
  await button('Run');
  expect(screen.queryByText('Before use')).toBeNull();
});
