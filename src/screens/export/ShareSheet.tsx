import type { ComponentRef } from 'react';
import type { Run } from '../../storage/run';

import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { fileName, summaryOf } from '../../export/wording';
import { useApp, useMoney } from '../../state/context';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS } from '../../ui/theme';
import { useDetail } from '../shared/useRunData';
import { ResultCard } from './ResultCard';
import { whyItFailed } from './whyItFailed';

/** Shows the results card, then hands a picture of it and the summary text to the device's share sheet. */
export function ShareSheet({ run, onClose }: { run: Run; onClose(): void }) {
  const styles = useStyles();
  const { services } = useApp();
  const money = useMoney();
  const card = useRef<ComponentRef<typeof View>>(null);
  const detail = useDetail(run);
  const curves = detail.value?.curves;
  const [isSharing, setSharing] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function share() {
    if (!card.current) return;
    setSharing(true);
    setFailure(undefined);
    try {
      const path = await services.exporter.capture(card.current, fileName(run, 'card'));
      const isStillOpen = card.current !== null;
      if (isStillOpen && (await services.exporter.share({ ...summaryOf(run, money), paths: [path] }))) onClose();
    } catch (error) {
      setFailure(whyItFailed(error));
    }
    setSharing(false);
  }

  const problem = detail.problem ?? failure;
  return (
    <Sheet title="Share this result" onClose={onClose}>
      <View style={styles.column}>
        {/* The button comes first, since a long rule's card is taller than a small phone. */}
        <View style={[layout.row, styles.action]}>
          <Text variant="small" style={styles.hint}>
            With a text summary. Notes and tags stay private.
          </Text>
          <Button
            kind="primary"
            icon={faShareNodes}
            label="Share picture"
            disabled={!curves || isSharing}
            onPress={() => void share()}
          />
        </View>
        {problem !== undefined && <Notice tone="error" title="The picture could not be shared" message={problem} />}
        {/* The picture is the view inside the frame: round corners would turn black in apps that drop transparency. */}
        <View style={styles.frame}>
          <View ref={card} collapsable={false}>
            <ResultCard run={run} curves={curves} />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { width: '100%', maxWidth: 452, alignSelf: 'center', paddingHorizontal: GUTTER, gap: 12 },
  action: { flexWrap: 'wrap', gap: 12 },
  hint: { flexGrow: 1, flexBasis: 110 },
  frame: {
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
}));
