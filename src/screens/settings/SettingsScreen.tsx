import { Screen } from '../shared/Screen';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
