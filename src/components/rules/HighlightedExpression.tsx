import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { tokenize, type TokenKind } from '../../rules/tokenize';
import { usePalette, type ForegroundColor } from '../../theme';
import { Label } from '../ui/Label';

const TOKEN_COLORS: Partial<Record<TokenKind, ForegroundColor>> = {
  keyword: 'purple',
  symbol: 'purple',
  string: 'blue',
};

interface HighlightedExpressionProps {
  expression: string;
  numberOfLines?: number;
}

export function HighlightedExpression({
  expression,
  numberOfLines,
}: HighlightedExpressionProps): ReactElement {
  const palette = usePalette();
  const tokens = tokenize(expression);
  return (
    <Label variant="code" numberOfLines={numberOfLines}>
      {tokens.map(({ kind, start, end }, index) => (
        <Fragment key={start}>
          {expression.slice(tokens[index - 1]?.end ?? 0, start)}
          <Text style={{ color: palette[TOKEN_COLORS[kind] ?? 'labelPrimary'] }}>
            {expression.slice(start, end)}
          </Text>
        </Fragment>
      ))}
    </Label>
  );
}
