import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENUM_VALUES, FIELD_NAMES } from '../../rules/fields';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { ListRow } from '../ui/ListRow';
import { SectionCaption } from '../ui/SectionCaption';
import { HighlightedExpression } from './HighlightedExpression';

const OPERATOR_EXAMPLES = [
  ['equals', 'repo == "acme/api"'],
  ['notEquals', 'bump != major'],
  ['contains', 'actor contains "vercel"'],
  ['matches', 'title matches "(?i)^wip"'],
  ['in', 'state in [closed, merged]'],
  ['connectives', 'not security and (lane == ai or lane == bots)'],
] as const;

export function SyntaxHelp(): ReactElement {
  const { t } = useTranslation('rules');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={t('help.title')}
        aria-expanded={isExpanded}
        leading={<Icon icon={BookOpen} color="green" />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.content}>
          <Label variant="footnote" color="labelSecondary">
            {t('help.introduction')}
          </Label>
          <SectionCaption title={t('help.fieldsCaption')} />
          {FIELD_NAMES.map(field => (
            <HelpEntry
              key={field}
              code={field}
              description={t(`help.fields.${field}`, {
                values: ENUM_VALUES[field]?.map(String).join(', '),
              })}
            />
          ))}
          <SectionCaption title={t('help.operatorsCaption')} />
          {OPERATOR_EXAMPLES.map(([name, example]) => (
            <HelpEntry key={name} code={example} description={t(`help.operators.${name}`)} />
          ))}
        </View>
      )}
    </View>
  );
}

function HelpEntry({ code, description }: { code: string; description: string }): ReactElement {
  return (
    <View accessible style={styles.entry}>
      <HighlightedExpression expression={code} />
      <Label variant="footnote" color="labelSecondary">
        {description}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space[16], paddingBottom: space[8] },
  entry: { paddingBottom: space[8] },
});
