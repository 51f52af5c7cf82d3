import { Screen } from '../shared/Screen';

export function AboutScreen() {
  return (
    <Screen title="About" pushed>
      {null}
    </Screen>
  );
}
