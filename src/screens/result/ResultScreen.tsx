import { Screen } from '../shared/Screen';

export function ResultScreen() {
  return (
    <Screen title="Result" pushed>
      {null}
    </Screen>
  );
}
