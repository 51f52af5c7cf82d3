import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { TouchableRipple } from 'react-native-paper';

import { useTheme } from './theme';

export interface TouchProps extends Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It is a button unless told otherwise, and shows that it was pressed. */
export function Touch({ children, ...props }: TouchProps) {
  const { ripple } = useTheme().colors;
  return (
    <TouchableRipple role="button" borderless rippleColor={ripple} underlayColor={ripple} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
