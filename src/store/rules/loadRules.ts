import { createPresetRules } from '../../rules/templates';
import { readRules, writeRules } from '../../services/database/ruleRepository';
import type { AppThunk } from '../types';
import { rulesChanged } from './rulesSlice';

/** Creates the presets at the first connect. */
export function loadRules(): AppThunk {
  return async (dispatch, _getState, { services: { database } }) => {
    let rules = await readRules(database);
    if (rules === null) {
      rules = createPresetRules();
      await writeRules(database, rules);
    }
    dispatch(rulesChanged(rules));
  };
}
