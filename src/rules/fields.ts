import { ACTOR_KINDS, LANES } from '../types/actor';
import { BUMPS, SEVERITIES } from '../types/signals';
import { CHECK_STATES, SUBJECT_STATES, SUBJECT_TYPES } from '../types/subject';

export const FIELD_NAMES = [
  'actor',
  'title',
  'repo',
  'reason',
  'actorKind',
  'author',
  'type',
  'lane',
  'state',
  'checks',
  'reviewRequest',
  'bump',
  'severity',
  'security',
  'nitpickOnly',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** A boolean field holds `'true'` or `'false'`. */
export type FieldValue = string | null;

const BOOLEAN_VALUES = ['true', 'false'];

/** Every possible value of each enumerated field. The other fields hold free text. */
export const ENUM_VALUES: Partial<Record<FieldName, readonly FieldValue[]>> = {
  actorKind: ACTOR_KINDS,
  type: SUBJECT_TYPES,
  lane: LANES,
  state: [...SUBJECT_STATES, null],
  checks: [...CHECK_STATES, null],
  reviewRequest: ['direct', 'team', null],
  bump: [...BUMPS, null],
  severity: [...SEVERITIES, null],
  security: BOOLEAN_VALUES,
  nitpickOnly: BOOLEAN_VALUES,
};

export function findField(name: string): FieldName | undefined {
  return FIELD_NAMES.find(field => field.toLowerCase() === name.toLowerCase());
}

export function isBooleanField(field: FieldName): boolean {
  return ENUM_VALUES[field] === BOOLEAN_VALUES;
}
