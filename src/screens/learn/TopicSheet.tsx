import type { TermId } from '../../learn/glossary/entry';

import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GLOSSARY } from '../../learn/glossary';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { Example } from './Example';
import { ParamNotes } from './ParamNotes';
import { RelatedTerms } from './RelatedTerms';

/** A glossary entry in a sheet. Related terms open in the same sheet, with a way back. */
export function TopicSheet({ topic, onClose }: { topic: TermId; onClose(): void }) {
  const [followed, setFollowed] = useState<readonly TermId[]>([]);
  const [current, previous] = [...followed, topic];
  const { title, summary, body, example, params, related } = GLOSSARY[current];
  return (
    <Sheet title={title} onClose={onClose}>
      {previous && (
        <Button
          kind="plain"
          icon={faChevronLeft}
          label={`Back to ${GLOSSARY[previous].title}`}
          onPress={() => setFollowed(followed.slice(1))}
          style={styles.back}
        />
      )}
      <View style={styles.words}>
        <Text variant="reading" weight="medium" color="strong">
          {summary}
        </Text>
        <Text variant="reading">{body}</Text>
      </View>
      <Example text={example} />
      {params && <ParamNotes params={params} />}
      <RelatedTerms ids={related} onOpen={(id) => setFollowed([id, ...followed])} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginHorizontal: 5, marginTop: -4 },
  words: { paddingHorizontal: GUTTER, gap: 6 },
});
