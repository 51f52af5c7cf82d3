import { Screen } from '../shared/Screen';

export function CompareScreen() {
  return (
    <Screen title="Compare" pushed>
      {null}
    </Screen>
  );
}
