import { useMemo, useState } from 'react';

import { getFirstError, validateDraft } from '../lib/customRules/ruleDraft';
import type { DraftErrors, RuleDraft } from '../lib/customRules/ruleDraft';
import { toRuleDraft, toRuleForm } from '../lib/customRules/ruleForm';
import type { RuleForm } from '../lib/customRules/ruleForm';

interface RuleFormState {
  form: RuleForm;
  draft: RuleDraft;
  /** Empty while the form is pristine, so a new rule does not open with errors. */
  visibleErrors: DraftErrors;
  isDirty: boolean;
  isValid: boolean;
  /** A draft without a name cannot be saved, but it can be tested. */
  isTestable: boolean;
  changeForm(changes: Partial<RuleForm>): void;
}

export function useRuleForm(initialDraft: RuleDraft): RuleFormState {
  const [initialForm] = useState(() => toRuleForm(initialDraft));
  const [form, setForm] = useState(initialForm);
  const draft = useMemo(() => toRuleDraft(form), [form]);
  const errors = useMemo(() => validateDraft(draft), [draft]);
  const isDirty = JSON.stringify(form) !== JSON.stringify(initialForm);
  // A name is typed first, and an empty pattern is not an error while that is all there is.
  const hasOnlyName =
    JSON.stringify({ ...form, name: initialForm.name }) === JSON.stringify(initialForm);

  return {
    form,
    draft,
    visibleErrors: hasOnlyName ? { name: isDirty ? errors.name : undefined } : errors,
    isDirty,
    isValid: getFirstError(errors) === undefined,
    isTestable: errors.pattern === undefined && errors.argument === undefined,
    changeForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
  };
}
