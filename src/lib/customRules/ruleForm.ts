import type { RuleDraft } from './ruleDraft';

/** The editor's state. Each action keeps its text while another action is selected. */
export interface RuleForm extends Omit<RuleDraft, 'template' | 'params' | 'unwrapParam'> {
  template: string;
  params: string;
  unwrapParam: string;
}

export function toRuleForm(draft: RuleDraft): RuleForm {
  const { name, pattern, caseInsensitive, action, enabled } = draft;
  return {
    name,
    pattern,
    caseInsensitive,
    action,
    template: draft.template ?? '',
    params: draft.params.join(', '),
    unwrapParam: draft.unwrapParam ?? '',
    enabled,
  };
}

export function toRuleDraft(form: RuleForm): RuleDraft {
  const params = form.params.split(/[\s,]+/).filter((key) => key !== '');
  return {
    ...form,
    name: form.name.trim(),
    template: form.action === 'replace' ? form.template : null,
    params: form.action === 'removeParams' ? params : [],
    unwrapParam: form.action === 'unwrap' ? form.unwrapParam.trim() : null,
  };
}
