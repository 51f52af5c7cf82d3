import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { View } from 'react-native';

import { findPreset, PRESETS } from '../../engine/presets';
import { useApp } from '../../state/context';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles, RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';

const CHOICES = PRESETS.map((preset) => ({
  value: preset,
  group: preset.group,
  name: preset.name,
  summary: preset.summary,
  badge: `${preset.strategy.timeframe} · ${preset.strategy.period}`,
}));

export function PresetMenu({ presetId }: { presetId: string | null }) {
  const styles = useStyles();
  const { draft } = useApp();
  const [isOpen, setOpen] = useState(false);
  const current = findPreset(presetId);
  const label = current?.name ?? 'Custom rule';
  return (
    <>
      <Touch aria-label={`Presets: ${label}`} onPress={() => setOpen(true)} style={styles.touch}>
        <View style={styles.menu}>
          <Text color="accent" weight="medium" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Icon icon={faChevronDown} size={10} color="accent" />
        </View>
      </Touch>
      {isOpen && (
        <ChoiceSheet
          title="Presets"
          intro="Textbook rules to learn from. They are not tuned for profit, and none is a recommendation."
          choices={CHOICES}
          current={current}
          onChoose={(preset) => {
            setOpen(false);
            draft.replace(preset.strategy, null, `Loaded ${preset.name}`);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  touch: { minHeight: TOUCH_SIZE, justifyContent: 'center', flexShrink: 1, borderRadius: RADIUS.chip },
  menu: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.accentTint,
  },
  label: { fontSize: 13, flexShrink: 1 },
}));
