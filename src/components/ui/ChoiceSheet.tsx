import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconAppearance } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Choice<Key> {
  key: Key;
  title: string;
  detail?: string;
  value?: string;
  appearance?: IconAppearance;
}

interface ChoiceSheetProps<Key> {
  title: string;
  choices: Choice<Key>[];
  /** With it the choices are radio buttons, and without it plain buttons. */
  selectedKey?: Key;
  /** Called after `onClose`. */
  onChoose(key: Key): void;
  onClose(): void;
}

export function ChoiceSheet<Key extends string | number | null>({
  title,
  choices,
  selectedKey,
  onChoose,
  onClose,
}: ChoiceSheetProps<Key>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({ key, appearance, ...text }) => (
        <ListRow
          key={String(key)}
          {...text}
          {...(selectedKey !== undefined && {
            role: 'radio',
            'aria-checked': key === selectedKey,
            trailing: (
              <View style={styles.check}>
                {key === selectedKey && <Icon icon={Check} color="green" size={20} />}
              </View>
            ),
          })}
          leading={appearance && <IconTile {...appearance} />}
          onPress={() => {
            onClose();
            onChoose(key);
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  check: { width: 28, alignItems: 'flex-end' },
});
