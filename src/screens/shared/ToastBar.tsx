import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useStore } from '@nanostores/react';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../state/context';
import { Button, IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS } from '../../ui/theme';

const SHOWN_MS = 8000;

/** `clearance` is the height of the bars at the foot of the current screen, which the toast must not cover. */
export function ToastBar({ clearance }: { clearance: number }) {
  const styles = useStyles();
  const { prompts } = useApp();
  const toast = useStore(prompts.$toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(prompts.expireToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [prompts, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.place, { bottom: bottom + clearance }]}>
      <View role="status" style={styles.toast}>
        <Text color="strong" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <Button kind="plain" label={toast.action.label} onPress={prompts.takeToastAction} />}
        <IconButton icon={faXmark} size={13} label="Dismiss message" onPress={prompts.expireToast} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.pressed,
    backgroundColor: colors.field,
  },
  message: { flex: 1, paddingLeft: 14, paddingVertical: 10 },
}));
