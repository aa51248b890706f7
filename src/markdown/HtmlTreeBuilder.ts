import { BLOCK_TAGS, NESTING_TAGS, SUPPORTED_TAGS, VOID_TAGS } from './htmlTags';
import type { HtmlElement } from './htmlTree';
import { MAX_ELEMENT_COUNT, MAX_ELEMENT_DEPTH, MAX_NESTING_DEPTH } from './limits';

/** For each element with an optional end tag, the start tags that end it. */
const ENDING_TAGS_BY_TAG = new Map([
  ['p', BLOCK_TAGS],
  ['li', new Set(['li'])],
  ['dt', new Set(['dt', 'dd'])],
  ['dd', new Set(['dt', 'dd'])],
  ['td', new Set(['td', 'th', 'tr', 'tbody', 'tfoot'])],
  ['th', new Set(['td', 'th', 'tr', 'tbody', 'tfoot'])],
  ['tr', new Set(['tr', 'tbody', 'tfoot'])],
  ['thead', new Set(['tbody', 'tfoot'])],
  ['tbody', new Set(['tbody', 'tfoot'])],
]);

interface StackFrame {
  element: HtmlElement;
  /** True past a limit. The element is absent from the tree and shares its parent's children. */
  isOmitted: boolean;
  /** The element itself when it is a block, otherwise its nearest block ancestor. */
  blockTagName: string;
  nestingDepth: number;
}

/** Builds a tree of supported elements. Any other element, and any past a limit, keeps its text. */
export class HtmlTreeBuilder {
  readonly root = createElement('');
  private frame: StackFrame = {
    element: this.root,
    isOmitted: false,
    blockTagName: '',
    nestingDepth: 0,
  };
  private readonly outerFrames: StackFrame[] = [];
  private readonly openCountByTag = new Map<string, number>();
  private elementCount = 0;

  addStartTag(tagName: string, attributes: Record<string, string> = {}): void {
    if (!SUPPORTED_TAGS.has(tagName)) {
      return;
    }
    while (ENDING_TAGS_BY_TAG.get(this.frame.blockTagName)?.has(tagName)) {
      this.closeElement(this.frame.blockTagName);
    }
    const frame = this.appendElement(createElement(tagName, attributes));
    if (!VOID_TAGS.has(tagName)) {
      this.outerFrames.push(this.frame);
      this.frame = frame;
      this.changeOpenCount(tagName, 1);
    }
  }

  /** Ignores an end tag that matches no open element. */
  addEndTag(tagName: string): void {
    if (this.openCountByTag.get(tagName)) {
      this.closeElement(tagName).hasEndTag = true;
    }
  }

  addText(text: string): void {
    const siblings = this.frame.element.children;
    const lastIndex = siblings.length - 1;
    if (lastIndex >= 0 && typeof siblings[lastIndex] === 'string') {
      siblings[lastIndex] += text;
    } else if (text !== '') {
      siblings.push(text);
    }
  }

  private appendElement(element: HtmlElement): StackFrame {
    const { tagName } = element;
    const siblings = this.frame.element.children;
    const nestingDepth = this.frame.nestingDepth + (NESTING_TAGS.has(tagName) ? 1 : 0);
    const isOmitted =
      this.frame.isOmitted ||
      nestingDepth > MAX_NESTING_DEPTH ||
      this.outerFrames.length >= MAX_ELEMENT_DEPTH ||
      this.elementCount >= MAX_ELEMENT_COUNT;
    if (isOmitted) {
      this.breakLineAt(tagName);
      element.children = siblings;
    } else {
      siblings.push(element);
      this.elementCount += 1;
    }
    const blockTagName = BLOCK_TAGS.has(tagName) ? tagName : this.frame.blockTagName;
    return { element, isOmitted, blockTagName, nestingDepth };
  }

  /** Closes the innermost open `tagName`, which must exist, and everything inside it. */
  private closeElement(tagName: string): HtmlElement {
    let closedFrame: StackFrame;
    do {
      closedFrame = this.frame;
      this.frame = this.outerFrames.pop() ?? closedFrame;
      this.changeOpenCount(closedFrame.element.tagName, -1);
    } while (closedFrame.element.tagName !== tagName);
    if (closedFrame.isOmitted) {
      this.breakLineAt(tagName);
    }
    return closedFrame.element;
  }

  /** Keeps the text of an omitted block on its own line. */
  private breakLineAt(omittedTagName: string): void {
    const siblings = this.frame.element.children;
    const previousNode = siblings.at(-1);
    const endsLine = BLOCK_TAGS.has(omittedTagName) || omittedTagName === 'br';
    if (endsLine && typeof previousNode === 'string' && previousNode.trim() !== '') {
      siblings.push(createElement('br'));
    }
  }

  private changeOpenCount(tagName: string, change: number): void {
    this.openCountByTag.set(tagName, (this.openCountByTag.get(tagName) ?? 0) + change);
  }
}

function createElement(tagName: string, attributes: Record<string, string> = {}): HtmlElement {
  return { tagName, attributes, children: [], hasEndTag: false };
}
