import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ChoiceSheet, type Choice } from '../ui/ChoiceSheet';
import { DisclosureRow } from './DisclosureRow';

interface ChoiceRowProps<Key> {
  icon: LucideIcon;
  title: string;
  choices: Choice<Key>[];
  selectedKey: Key;
  onChoose(key: Key): void;
}

/** A row that shows the selected choice and opens a sheet to change it. */
export function ChoiceRow<Key extends string | number>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Key>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, choices, selectedKey } = sheetProps;
  return (
    <>
      <DisclosureRow
        icon={icon}
        color="green"
        title={title}
        value={choices.find(choice => choice.key === selectedKey)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
