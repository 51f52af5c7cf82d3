import { fireEvent } from '@testing-library/react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import { field, isIos, openApp, run, tap } from '../../dev/testing/phone/drive';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

// A field whose value comes back a render late is reset to its old text and then to the new, which moves the caret.
test('typing in a sheet does not rewrite the native field', async () => {
  const rewrite = jest.spyOn(isIos ? iosCommands : androidCommands, 'setTextAndSelection').mockImplementation();
  await openApp();
  await run();
  await tap('Tags/Notes');
  const name = await field('Name');
  fireEvent(name, 'change', { nativeEvent: { text: 'My EMA golden cross', eventCount: 1 } });
  expect(name.props.text).toBe('My EMA golden cross');
  expect(rewrite.mock.calls.map(([, , text]) => text)).toEqual([]);
});
