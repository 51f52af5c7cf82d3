import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ColorName } from './theme';

import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';

export interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the name. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'muted' }: IconProps) {
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={useTheme().colors[color]} />
    </View>
  );
});
