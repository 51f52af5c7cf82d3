import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useStore } from '@nanostores/react';

import { formatNumber } from '../../format/numbers';
import { useApp } from '../../state/context';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { Screen } from '../shared/Screen';
import { Results } from './Results';

export function OptimizeResultsScreen() {
  const outcome = useStore(useApp().optimizer.$outcome);
  return (
    <Screen
      title="Optimize results"
      pushed
      aside={outcome && <Text variant="small">{formatNumber(outcome.results.length)} tested</Text>}
    >
      {outcome ? (
        <Results key={outcome.id} outcome={outcome} />
      ) : (
        <EmptyState icon={faSliders} title="No search yet" message="Tap Optimize in the Builder to start one." />
      )}
    </Screen>
  );
}
