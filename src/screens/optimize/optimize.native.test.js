import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openApp, tap } from '../../../dev/testing/phone/drive';

const countWebViews = () => screen.UNSAFE_queryAllByType('RNCWebView').length;

async function setSteps(fast, slow) {
  fireEvent.changeText(await screen.findByLabelText('EMA golden cross Fast Step'), fast);
  fireEvent.changeText(screen.getByLabelText('EMA golden cross Slow Step'), slow);
}

test('a large search opens the WebView until Cancel, and a small one’s row reaches the Builder', async () => {
  await openApp();
  await tap('Optimize');
  await setSteps('1', '1');
  await tap('Start');
  await waitFor(() => expect(countWebViews()).toBe(1));
  await waitFor(() => expect(screen.getByText('Cancel')).toBeEnabled());
  await tap('Cancel');
  await waitFor(() => expect(countWebViews()).toBe(0));

  await setSteps('8', '20');
  await tap('Start');
  expect(await screen.findByText(/% of splits/)).toBeOnTheScreen();
  await tap(/^Rank 1:/);
  await tap('Apply to Builder');
  expect(await screen.findByText(/picked from 16 settings/)).toBeOnTheScreen();
});
