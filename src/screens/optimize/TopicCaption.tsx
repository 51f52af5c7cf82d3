import type { Topic } from '../../learn/topics';

import { StyleSheet, View } from 'react-native';

import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { InfoButton } from '../shared/Info';

/** A caption whose ⓘ stays beside it however long it is. */
export function TopicCaption({
  title,
  aside,
  ...info
}: {
  title: string;
  aside?: string;
  topic: Topic;
  about: string;
}) {
  return (
    <View style={styles.caption}>
      <View style={[layout.fill, layout.spread, styles.words]}>
        <Text role="heading" variant="caption" style={layout.shrink}>
          {title}
        </Text>
        {aside !== undefined && (
          <Text aria-hidden variant="small" style={layout.shrink}>
            {aside}
          </Text>
        )}
      </View>
      <InfoButton {...info} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  words: { paddingVertical: 10 },
});
