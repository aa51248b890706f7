import { difference } from 'es-toolkit';
import { i18n } from '../../i18n';
import { parseLogins } from './parseLogins';

export const MAX_LOGIN_COUNT = 200;

/** Admits `MAX_LOGIN_COUNT` logins of the maximum length, with quotes and separators. */
const MAX_TEXT_LENGTH = 10_000;
const MAX_QUOTED_LENGTH = 50;

type ValidationResult =
  { isValid: true; newLogins: string[] } | { isValid: false; errorMessage: string };

/** Returns the logins in `text` that `listedLogins` lacks, or the reason that none can be added. */
export function validateNewLogins(text: string, listedLogins: string[]): ValidationResult {
  const t = i18n.getFixedT(null, 'settings', 'actorList.errors');
  if (text.length > MAX_TEXT_LENGTH) {
    return { isValid: false, errorMessage: t('textTooLong', { limit: MAX_TEXT_LENGTH }) };
  }

  const { logins, invalidEntries } = parseLogins(text);
  const [invalidEntry] = invalidEntries;
  if (invalidEntry !== undefined) {
    return { isValid: false, errorMessage: t('invalid', { entry: truncateEntry(invalidEntry) }) };
  }
  if (logins.length === 0) {
    return { isValid: false, errorMessage: t('empty') };
  }

  const newLogins = difference(logins, listedLogins);
  const totalCount = listedLogins.length + newLogins.length;
  if (totalCount > MAX_LOGIN_COUNT) {
    return { isValid: false, errorMessage: t('listFull', { limit: MAX_LOGIN_COUNT, totalCount }) };
  }
  return { isValid: true, newLogins };
}

function truncateEntry(entry: string): string {
  return entry.length > MAX_QUOTED_LENGTH ? `${entry.slice(0, MAX_QUOTED_LENGTH)}…` : entry;
}
