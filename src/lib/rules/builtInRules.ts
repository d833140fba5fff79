import rulesJson from '../../../assets/rules.json';
import type { BuiltInRule } from './builtInRule';

/** Generated and validated by `npm run rules:build`, sorted by `order`. */
export const BUILT_IN_RULES = rulesJson as BuiltInRule[];
