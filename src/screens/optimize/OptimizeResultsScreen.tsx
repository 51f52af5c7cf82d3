import { Screen } from '../shared/Screen';

export function OptimizeResultsScreen() {
  return (
    <Screen title="OptimizeResults" pushed>
      {null}
    </Screen>
  );
}
