import { sumBy } from 'es-toolkit';
import { Kind, parse, valueFromASTUntyped, type SelectionSetNode } from 'graphql';
import type { QueryRequest } from './executeQuery';

/** GitHub's formula: the connection fetches with every page full, divided by 100, and at least 1. */
export function calculateQueryPoints({ query, variables }: QueryRequest): number {
  const { definitions } = parse(query);
  const fragments = definitions.filter(definition => definition.kind === Kind.FRAGMENT_DEFINITION);
  const operation = definitions.find(definition => definition.kind === Kind.OPERATION_DEFINITION);

  function countFetches(selectionSet: SelectionSetNode | undefined): number {
    return sumBy(selectionSet?.selections ?? [], selection => {
      if (selection.kind === Kind.FRAGMENT_SPREAD) {
        return countFetches(
          fragments.find(({ name }) => name.value === selection.name.value)?.selectionSet,
        );
      }
      const nestedFetchCount = countFetches(selection.selectionSet);
      const pageArgument =
        selection.kind === Kind.FIELD &&
        selection.arguments?.find(({ name }) => ['first', 'last'].includes(name.value));
      return pageArgument
        ? 1 + Number(valueFromASTUntyped(pageArgument.value, variables)) * nestedFetchCount
        : nestedFetchCount;
    });
  }

  return Math.max(Math.round(countFetches(operation?.selectionSet) / 100), 1);
}
