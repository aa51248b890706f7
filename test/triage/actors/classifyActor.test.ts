import { parse } from 'valibot';
import { graphqlActorSchema, restActorSchema } from '../../../src/services/github/commonSchemas';
import { classifyActor } from '../../../src/triage/actors/classifyActor';
import { DEFAULT_ACTOR_LISTS } from '../../../src/triage/actors/defaultActorLists';
import actors from '../../fixtures/actors.json';

test.each(actors)('classifies GraphQL $accountType $graphqlLogin as $expectedKind', row => {
  const actor = parse(graphqlActorSchema, {
    __typename: row.accountType,
    login: row.graphqlLogin,
    avatarUrl: '',
  });

  expect(classifyActor(actor, DEFAULT_ACTOR_LISTS).kind).toBe(row.expectedKind);
});

test.each(actors)('classifies REST $accountType $restLogin as $expectedKind', row => {
  const actor = parse(restActorSchema, {
    id: row.accountId ?? 1,
    type: row.accountType,
    login: row.restLogin,
    avatar_url: '',
  });

  expect(classifyActor(actor, DEFAULT_ACTOR_LISTS).kind).toBe(row.expectedKind);
});
