import { Parser } from 'htmlparser2';
import { BLOCK_TAGS, NESTING_TAGS } from './htmlTags';
import { MAX_ELEMENT_COUNT, MAX_ELEMENT_DEPTH, MAX_NESTING_DEPTH } from './limits';

export interface HtmlElement {
  tagName: string;
  attributes: Record<string, string>;
  children: HtmlNode[];
  hasEndTag: boolean;
}

/** A string is text with its entities decoded. */
export type HtmlNode = HtmlElement | string;

/** Drops comments, and reduces the elements past the limits in `limits.ts` to their text. */
export function parseHtml(html: string): HtmlNode[] {
  const builder = new HtmlTreeBuilder();
  new Parser(builder).end(html);
  return builder.rootNodes;
}

export function isElement(node: HtmlNode | undefined, ...tagNames: string[]): node is HtmlElement {
  return typeof node === 'object' && tagNames.includes(node.tagName);
}

export function findChildren(parent: HtmlElement, ...tagNames: string[]): HtmlElement[] {
  return parent.children.filter(child => isElement(child, ...tagNames));
}

export function getTextContent(node: HtmlNode): string {
  if (typeof node === 'string') {
    return node;
  }
  return node.tagName === 'br' ? '\n' : node.children.map(getTextContent).join('');
}

class HtmlTreeBuilder {
  readonly rootNodes: HtmlNode[] = [];
  private readonly openElements: HtmlElement[] = [];
  private elementCount = 0;
  private nestingDepth = 0;
  /** The number of open elements that are past a limit and absent from the tree. */
  private omittedDepth = 0;

  onopentag(tagName: string, attributes: Record<string, string>): void {
    const nestingDepth = this.nestingDepth + Number(NESTING_TAGS.has(tagName));
    if (
      this.omittedDepth > 0 ||
      nestingDepth > MAX_NESTING_DEPTH ||
      this.openElements.length >= MAX_ELEMENT_DEPTH ||
      this.elementCount >= MAX_ELEMENT_COUNT
    ) {
      this.omittedDepth += 1;
      this.breakLineAt(tagName);
      return;
    }
    const element = { tagName, attributes, children: [], hasEndTag: false };
    this.getSiblings().push(element);
    this.openElements.push(element);
    this.elementCount += 1;
    this.nestingDepth = nestingDepth;
  }

  onclosetag(tagName: string, isImplied: boolean): void {
    if (this.omittedDepth > 0) {
      this.omittedDepth -= 1;
      this.breakLineAt(tagName);
      return;
    }
    const element = this.openElements.pop();
    if (element) {
      element.hasEndTag = !isImplied;
      this.nestingDepth -= Number(NESTING_TAGS.has(tagName));
    }
  }

  ontext(text: string): void {
    const siblings = this.getSiblings();
    const lastIndex = siblings.length - 1;
    if (typeof siblings[lastIndex] === 'string') {
      siblings[lastIndex] += text;
    } else {
      siblings.push(text);
    }
  }

  /** Keeps the text of an omitted block on its own line. */
  private breakLineAt(omittedTagName: string): void {
    const siblings = this.getSiblings();
    const endsLine = BLOCK_TAGS.has(omittedTagName) || omittedTagName === 'br';
    const previousNode = siblings.at(-1);
    if (!endsLine || typeof previousNode !== 'string') {
      return;
    }
    if (previousNode.trim() === '') {
      siblings.pop();
    } else {
      siblings.push({ tagName: 'br', attributes: {}, children: [], hasEndTag: false });
    }
  }

  private getSiblings(): HtmlNode[] {
    return this.openElements.at(-1)?.children ?? this.rootNodes;
  }
}
