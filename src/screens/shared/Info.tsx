import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { TermId } from '../../learn/glossary/entry';
import type { Topic } from '../../learn/topics';
import type { StatProps } from '../../ui/Stat';

import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Stat } from '../../ui/Stat';
import { RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { TopicSheet } from '../learn/TopicSheet';

const ExplainContext = createContext<(topic: TermId) => void>(() => undefined);

export function InfoProvider({ children }: { children: ReactNode }) {
  const [topic, setTopic] = useState<TermId>();
  return (
    <ExplainContext value={setTopic}>
      {children}
      {topic && <TopicSheet topic={topic} onClose={() => setTopic(undefined)} />}
    </ExplainContext>
  );
}

/** Gives a function that opens a topic's glossary entry in a sheet. */
export function useExplain() {
  return useContext(ExplainContext);
}

interface InfoButtonProps {
  topic: Topic;
  /** The term, for screen readers. */
  about: string;
  /** Lines the icon up with the gutter, letting its touch area hang over. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The ⓘ beside a term. */
export function InfoButton({ topic, about, flush, style }: InfoButtonProps) {
  const explain = useExplain();
  return (
    <IconButton
      icon={faCircleInfo}
      size={15}
      label={`About ${about}`}
      onPress={() => explain(topic)}
      style={[flush && styles.flush, style]}
    />
  );
}

/** A figure that explains itself on a tap. */
export function InfoStat({ topic, style, ...stat }: StatProps & { topic: Topic; style?: StyleProp<ViewStyle> }) {
  const explain = useExplain();
  return (
    <Touch
      aria-label={`${stat.label} ${stat.value}`}
      accessibilityHint="Explains this figure"
      onPress={() => explain(topic)}
      style={[styles.stat, style]}
    >
      <Stat {...stat} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  flush: { marginRight: -14, marginLeft: -10 },
  stat: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.tag },
});
