import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from './Notice';

test('announces a failure to VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(<Notice tone="danger" message="The payment was declined." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'The payment was declined.',
    { queue: true },
  );
});
