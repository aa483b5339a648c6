import { render, screen } from '@testing-library/react-native';
import Inbox from 'lucide-react-native/icons/inbox';

import { EmptyState } from './EmptyState';

test('renders no string directly in a View, which React Native rejects', () => {
  render(<EmptyState icon={Inbox} title="Nothing to review" />);

  const viewChildren = screen.UNSAFE_getAllByType('View').flatMap((view) => view.children);

  expect(viewChildren.filter((child) => typeof child === 'string')).toEqual([]);
});
