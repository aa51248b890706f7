/** An error with GitHub's top-level `type` field. */
export class TypedError extends Error {
  constructor(
    readonly type: string,
    message: string,
  ) {
    super(message);
  }
}

export interface PageArguments {
  first?: number;
  last?: number;
  after?: string | null;
}

export function createConnection<Item>(
  items: Item[],
  { first, last, after }: PageArguments,
  createNode: (item: Item) => object,
): object {
  const pageSize = first ?? last ?? 0;
  if (pageSize < 1 || pageSize > 100) {
    throw new TypedError(
      'EXCESSIVE_PAGINATION',
      `first or last must be from 1 to 100, not ${pageSize}.`,
    );
  }
  const startIndex = last === undefined ? Number(after ?? 0) : Math.max(items.length - pageSize, 0);
  const endIndex = startIndex + pageSize;
  return {
    totalCount: items.length,
    nodes: items.slice(startIndex, endIndex).map(createNode),
    pageInfo: {
      hasNextPage: endIndex < items.length,
      hasPreviousPage: startIndex > 0,
      endCursor: String(endIndex),
    },
  };
}
