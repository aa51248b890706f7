import { tokenize, type Token } from './tokenize';

/** The parser's position in an expression. After the last token it yields `end` tokens. */
export class TokenStream {
  private readonly tokens: Token[];
  private index = 0;

  constructor(source: string) {
    this.tokens = tokenize(source);
  }

  peekToken(): Token {
    const offset = this.tokens.at(-1)?.end ?? 0;
    return this.tokens[this.index] ?? { kind: 'end', text: '', start: offset, end: offset };
  }

  readToken(): Token {
    const token = this.peekToken();
    this.index += 1;
    return token;
  }

  /** Reads the next token if its text is `text`. */
  acceptToken(text: string): boolean {
    const isAccepted = this.peekToken().text === text;
    this.index += isAccepted ? 1 : 0;
    return isAccepted;
  }

  /** The text of the last token that was read; empty before the first. */
  getPreviousText(): string {
    return this.tokens[this.index - 1]?.text ?? '';
  }
}
