import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { DISCLAIMER } from '../../learn/disclaimer';
import { useApp } from '../../state/context';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS } from '../../ui/theme';

const TITLE = 'Before use';
const ICONS = { history: faClockRotateLeft, costs: faReceipt, responsibility: faScaleBalanced, privacy: faLock };

/** With `onAccept` it is the first-launch sheet, which only Accept closes. With `onClose` it is there to be read again. */
export function DisclaimerSheet({ onAccept, onClose }: { onAccept?(): void; onClose?(): void }) {
  const styles = useStyles();
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={onAccept && <Button kind="primary" label="Accept" onPress={onAccept} />}
    >
      <View style={styles.points}>
        {onAccept && (
          <View>
            <Text variant="label" color="accent">
              Hindcast
            </Text>
            <Text role="heading" variant="heading" style={styles.title}>
              {TITLE}
            </Text>
          </View>
        )}
        {DISCLAIMER.map(({ id, title, body }) => (
          <View key={id} style={styles.point}>
            <View style={styles.tile}>
              <Icon icon={ICONS[id]} color="accent" />
            </View>
            <View style={layout.fill}>
              <Text variant="reading" weight="bold" color="strong">
                {title}
              </Text>
              <Text>{body}</Text>
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

export function FirstLaunch() {
  const { settings } = useApp();
  return useStore(settings.$accepted) ? null : <DisclaimerSheet onAccept={settings.acceptDisclaimer} />;
}

const useStyles = makeStyles((colors) => ({
  points: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 16 },
  title: { fontSize: 24, lineHeight: 32 },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  tile: { padding: 10, marginTop: 2, borderRadius: RADIUS.field, backgroundColor: colors.accentTint },
}));
