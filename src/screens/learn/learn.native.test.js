import { screen } from '@testing-library/react-native';

import { button, openApp, tap } from '../../../dev/testing/phone/drive';
import { ARTICLES } from '../../learn/articles';

test('goes from an ⓘ through the guides and an indicator’s page to the Builder, on native components', async () => {
  await openApp();
  await tap('About Trailing stop');
  for (const { title, summary } of ARTICLES.slice(0, 4)) {
    await tap(new RegExp(summary));
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  }
  await tap('Try it');
  expect(await button('Change SMA golden cross')).toBeOnTheScreen();
});
