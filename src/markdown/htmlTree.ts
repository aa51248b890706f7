export interface HtmlElement {
  tagName: string;
  attributes: Record<string, string>;
  children: HtmlNode[];
  hasEndTag: boolean;
}

/** A string is text with its entities decoded. */
export type HtmlNode = HtmlElement | string;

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
