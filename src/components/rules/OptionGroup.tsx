import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconAppearance } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { SectionCaption } from '../ui/SectionCaption';

interface OptionGroupProps<Option extends string> {
  title: string;
  options: readonly Option[];
  appearances: Record<Option, IconAppearance>;
  selectedOption: Option | null;
  getLabel(option: Option): string;
  onSelect(option: Option): void;
}

/** A card of radio rows, in which only the selected row's icon has its color. */
export function OptionGroup<Option extends string>({
  title,
  options,
  appearances,
  selectedOption,
  getLabel,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <SectionCaption title={title} />
      <InsetCard>
        {options.map(option => {
          const { icon, color } = appearances[option];
          const isSelected = option === selectedOption;
          return (
            <ListRow
              key={option}
              role="radio"
              aria-checked={isSelected}
              title={getLabel(option)}
              leading={<IconTile icon={icon} color={isSelected ? color : 'labelSecondary'} />}
              trailing={isSelected && <Icon icon={Check} color="green" size={20} />}
              onPress={() => onSelect(option)}
            />
          );
        })}
      </InsetCard>
    </View>
  );
}
