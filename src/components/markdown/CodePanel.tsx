import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import type { TokenKind } from '../../markdown/highlightCode';
import { splitCodeBlock, SUGGESTION_LANGUAGE } from '../../markdown/splitCodeBlock';
import { showToast } from '../../store/toast/toastThunks';
import { cornerRadius, space, usePalette, type AccentColor } from '../../theme';
import { Hairline } from '../ui/Hairline';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { CodeLines } from './CodeLines';
import { getPanelBackground } from './getPanelBackground';
import { HorizontalScroll } from './HorizontalScroll';

const COLOR_BY_TOKEN_KIND: Record<Exclude<TokenKind, 'plain'>, AccentColor> = {
  keyword: 'purple',
  string: 'blue',
  constant: 'orange',
  name: 'green',
  comment: 'labelSecondary',
};

interface CodePanelProps {
  code: string;
  /** Empty when the block names no language. */
  language: string;
}

export function CodePanel({ code, language }: CodePanelProps): ReactElement {
  const { t } = useTranslation('markdown');
  const palette = usePalette();
  const hasCode = code !== '';
  const title =
    language === SUGGESTION_LANGUAGE
      ? t(hasCode ? 'code.suggestion' : 'code.suggestedRemoval')
      : language || t('code.untitled');
  return (
    <View style={[styles.panel, { backgroundColor: getPanelBackground(palette) }]}>
      <View style={styles.header}>
        <Label variant="footnote" color="labelSecondary" style={styles.title}>
          {title}
        </Label>
        {hasCode && <ClipboardButton code={code} />}
      </View>
      {hasCode && <Hairline />}
      {hasCode && <CodeContent code={code} language={language} />}
    </View>
  );
}

function ClipboardButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('markdown');
  const { clipboard } = useServices();
  const dispatch = useAppDispatch();

  function copyCode(): void {
    clipboard.copyText(code);
    dispatch(showToast('success', t('code.copied')));
  }

  return <IconButton icon={Copy} iconSize={16} label={t('code.copy')} onPress={copyCode} />;
}

function CodeContent({ code, language }: CodePanelProps): ReactElement {
  const palette = usePalette();
  const segments = useMemo(() => splitCodeBlock(code, language), [code, language]);
  return (
    <HorizontalScroll contentStyle={styles.content}>
      {segments.map(({ lineKind, tokens }, segmentIndex) => (
        <CodeLines key={segmentIndex} kind={lineKind}>
          {tokens.map(({ kind, text }, tokenIndex) =>
            kind === 'plain' ? (
              text
            ) : (
              <Text key={tokenIndex} style={{ color: palette[COLOR_BY_TOKEN_KIND[kind]] }}>
                {text}
              </Text>
            ),
          )}
        </CodeLines>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: cornerRadius.control, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, padding: space[12] },
  content: { paddingVertical: space[8] },
});
