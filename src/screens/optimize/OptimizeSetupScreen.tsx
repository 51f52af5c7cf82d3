import { Screen } from '../shared/Screen';

export function OptimizeSetupScreen() {
  return (
    <Screen title="OptimizeSetup" pushed>
      {null}
    </Screen>
  );
}
