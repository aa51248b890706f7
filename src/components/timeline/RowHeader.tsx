import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Expansion } from '../../types/timeline';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { rowStyles } from './rowStyles';

interface RowHeaderProps {
  expansion: Expansion;
  onToggle(): void;
  children: ReactNode;
}

/** The first line of a row. Unless the row is `fixed`, it expands and collapses the row. */
export function RowHeader({ expansion, onToggle, children }: RowHeaderProps): ReactElement {
  if (expansion === 'fixed') {
    return <View style={rowStyles.header}>{children}</View>;
  }
  const isExpanded = expansion === 'expanded';
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={rowStyles.header}>
      {children}
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
    </Touchable>
  );
}
