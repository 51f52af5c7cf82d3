import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';

import { EmptyState } from '../../ui/EmptyState';
import { useNavigator } from './routes';
import { Screen } from './Screen';

/** What is left of a screen whose run has been removed since it was opened. */
export function RunGone({ title }: { title: string }) {
  const navigator = useNavigator();
  const openHistory = () => navigator.navigate('Tabs', { screen: 'History' }, { pop: true });
  return (
    <Screen title={title} pushed>
      <EmptyState
        icon={faTrash}
        title="This run is no longer in History"
        action={{ label: 'Open History', run: openHistory }}
      />
    </Screen>
  );
}
