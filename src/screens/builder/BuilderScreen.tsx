import type { ComponentRef, ReactNode } from 'react';

import { useStore } from '@nanostores/react';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useApp } from '../../state/context';
import { draftProblems } from '../../state/draftFields';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { useNavigator, useShowFinishedRun } from '../shared/routes';
import { Screen } from '../shared/Screen';
import { TaskStatus } from '../shared/TaskStatus';
import { DraftNotices } from './DraftNotices';
import { PeriodSection } from './PeriodSection';
import { PresetMenu } from './PresetMenu';
import { SideSection } from './SideSection';
import { SizingSection } from './SizingSection';

/** The form's sections from the top, each with the fields that it holds. */
const SECTIONS = { period: /^(period|custom)/, buy: /^buy/, sell: /^sell/, sizing: /^sizing/ };

type Section = keyof typeof SECTIONS;

export function BuilderScreen() {
  const app = useApp();
  const navigator = useNavigator();
  const showRun = useShowFinishedRun();
  const draft = useStore(app.draft.$draft);
  const [task] = useState(app.createTask);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const tops = useRef<Partial<Record<string, number>>>({});
  const { strategy, origin } = draft;
  const problems = draftProblems(draft, app.services.now());
  const faulty = Object.keys(problems);

  // Retry would run the rule as it was when it failed, so an edit puts the failure away.
  useEffect(() => {
    if (task.$status.get().state === 'failed') task.reset();
  }, [task, strategy]);

  const whenValid = (action: () => void) => () => {
    Keyboard.dismiss();
    if (faulty.length === 0) return action();
    const [first] = Object.entries(SECTIONS).find(([, fields]) => faulty.some((field) => fields.test(field))) ?? [''];
    scroller.current?.scrollTo({ y: tops.current[first] ?? 0 });
  };

  const section = (name: Section, content: ReactNode) => (
    <View onLayout={({ nativeEvent }) => (tops.current[name] = nativeEvent.layout.y)}>{content}</View>
  );

  return (
    <Screen title="Builder" aside={<PresetMenu presetId={strategy.presetId} />}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        <DraftNotices draft={draft} />
        {section('period', <PeriodSection strategy={strategy} problems={problems} />)}
        {section('buy', <SideSection side="buy" rows={strategy.buy} problems={problems} />)}
        {section('sell', <SideSection side="sell" rows={strategy.sell} problems={problems} />)}
        {section('sizing', <SizingSection sizing={strategy} problem={problems.sizingValue} />)}
      </ScrollView>
      <View style={styles.footer}>
        <Text variant="small" align="center" color={faulty.length > 0 ? 'loss' : 'muted'}>
          {faulty.length > 0
            ? 'Fix what is marked in red to run this rule.'
            : 'A simulation on past prices. No order is ever placed.'}
        </Text>
        <TaskStatus task={task}>
          <View style={styles.buttons}>
            <Button
              label="Optimize"
              onPress={whenValid(() => navigator.navigate('OptimizeSetup'))}
              style={styles.optimize}
            />
            <Button
              kind="primary"
              label="Run"
              onPress={whenValid(() => app.runner.run(task, { strategy, origin }, showRun))}
              style={styles.run}
            />
          </View>
        </TaskStatus>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 10, gap: 8 },
  buttons: { flexDirection: 'row', gap: 10 },
  optimize: { minWidth: '33%' },
  run: { flex: 1 },
});
