import { isElement, type HtmlElement } from './htmlTree';
import { ALERT_KINDS, type AlertKind } from './nodes';

const ALERT_MARKER = new RegExp(String.raw`^\s*\[!(${ALERT_KINDS.join('|')})\]`, 'i');
const TASK_MARKER = /^\s*\[([ x])\](?=\s|$)/i;

/** Removes a marker such as `[!NOTE]` from the start of `blockquote`, and returns its kind. */
export function extractAlertKind(blockquote: HtmlElement): AlertKind | undefined {
  const markerName = extractMarker(blockquote, ALERT_MARKER);
  return ALERT_KINDS.find(kind => kind === markerName);
}

/** Removes `[ ]` or `[x]` from the start of `listItem`. Undefined when the item is not a task. */
export function extractCheckedState(listItem: HtmlElement): boolean | undefined {
  const { parent, index } = findLeadingNode(listItem);
  const node = parent.children[index];
  if (isElement(node, 'input') && node.attributes.type === 'checkbox') {
    return 'checked' in node.attributes;
  }
  const mark = extractMarker(listItem, TASK_MARKER);
  return mark === undefined ? undefined : mark === 'x';
}

/** Removes the match of `pattern` from the leading text, and returns its first group in lowercase. */
function extractMarker(element: HtmlElement, pattern: RegExp): string | undefined {
  const { parent, index } = findLeadingNode(element);
  const node = parent.children[index];
  if (typeof node !== 'string') {
    return undefined;
  }
  const [marker = '', markerName] = pattern.exec(node) ?? [];
  parent.children[index] = node.slice(marker.length);
  return markerName?.toLowerCase();
}

/** Locates the first node that is not whitespace, inside a leading paragraph if there is one. */
function findLeadingNode(parent: HtmlElement): { parent: HtmlElement; index: number } {
  const index = parent.children.findIndex(node => typeof node !== 'string' || node.trim() !== '');
  const node = parent.children[index];
  return isElement(node, 'p') ? findLeadingNode(node) : { parent, index };
}
