import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchOrigin } from '../../engine/search/origin';
import type { Strategy } from '../../engine/strategy';
import type { Run } from '../../storage/run';

import { useNavigation } from '@react-navigation/native';

import { useApp } from '../../state/context';

export type TabRoutes = { Builder: undefined; History: undefined; Learn: undefined; Settings: undefined };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `showTrade` asks the chart to move to a trade; it is an object so that asking twice is a change. */
  Result: { runId: string; showTrade?: { index: number } };
  Trade: { runId: string; index: number };
  Compare: { runIds: string[] };
  OptimizeSetup: undefined;
  OptimizeResults: undefined;
  /** An indicator's page or a guide. */
  Article: { id: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useNavigator() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** Gives a function that opens the Builder with a rule in it, with a toast that says `message` and can undo it. */
export function useOpenInBuilder() {
  const { draft } = useApp();
  const navigator = useNavigator();
  return (strategy: Strategy, origin: SearchOrigin | null, message: string) => {
    draft.replace(strategy, origin, message);
    navigator.navigate('Tabs', { screen: 'Builder' }, { pop: true });
  };
}

/** Gives a function that opens a run that has just finished. If the user has moved on, it offers to instead. */
export function useShowFinishedRun() {
  const { prompts } = useApp();
  const navigator = useNavigator();
  return (run: Run) => {
    const open = () => navigator.navigate('Result', { runId: run.id });
    if (navigator.isFocused()) open();
    else prompts.toast({ message: `“${run.name}” has finished`, action: { label: 'View', run: open } });
  };
}

export function useOpenRunInBuilder() {
  const open = useOpenInBuilder();
  return (run: Run) => open(run.strategy, run.origin, `Loaded “${run.name}”`);
}
