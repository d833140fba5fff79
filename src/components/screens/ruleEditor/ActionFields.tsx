import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { compileDraftPattern } from '../../../lib/customRules/ruleDraft';
import type { RuleForm } from '../../../lib/customRules/ruleForm';
import type { CustomRuleAction } from '../../../lib/engine/types';
import { AppChip } from '../../ui/AppChip';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';

const ACTIONS = {
  replace: {
    segment: 'Replace',
    field: 'template',
    label: 'Replacement',
    placeholder: 'https://other.example/$1',
    hint: 'Replaces what the pattern matched. $1 is the first group in brackets.',
  },
  removeParams: {
    segment: 'Remove',
    field: 'params',
    label: 'Parameters to remove',
    placeholder: 'ref, track_*',
    hint: 'Separate names with commas. A * at the end matches any ending.',
  },
  unwrap: {
    segment: 'Unwrap',
    field: 'unwrapParam',
    label: 'Parameter that holds the link',
    placeholder: 'url',
    hint: 'The link inside this parameter becomes the result.',
  },
} as const satisfies Record<CustomRuleAction, unknown>;

interface ActionFieldsProps {
  form: RuleForm;
  error?: string;
  onChange(changes: Partial<RuleForm>): void;
}

function GroupChips({ form, onChange }: ActionFieldsProps): ReactNode {
  const { pattern, caseInsensitive, template } = form;
  const references = useMemo(() => {
    const regex = compileDraftPattern({ pattern, caseInsensitive });
    if (typeof regex === 'string') return [];
    return [
      ...Array.from({ length: Math.min(regex.groupCount, 9) }, (_, index) => `$${index + 1}`),
      ...regex.groupNames.map((name) => `$<${name}>`),
    ];
  }, [pattern, caseInsensitive]);

  if (references.length === 0) return null;
  return (
    <Row wrap>
      {references.map((reference) => (
        <AppChip
          key={reference}
          isCode
          icon="plus"
          label={reference}
          accessibilityLabel={`Insert ${reference}`}
          onPress={() => onChange({ template: template + reference })}
        />
      ))}
    </Row>
  );
}

/** The choice of action, and the field that the chosen action needs. */
export function ActionFields({ form, error, onChange }: ActionFieldsProps): ReactNode {
  const { field, label, placeholder, hint } = ACTIONS[form.action];
  return (
    <>
      <SegmentedControl
        label="Action"
        value={form.action}
        onChange={(action) => onChange({ action })}
        options={(Object.keys(ACTIONS) as CustomRuleAction[]).map((action) => ({
          value: action,
          label: ACTIONS[action].segment,
        }))}
      />
      <TextField
        key={field}
        kind="code"
        label={label}
        placeholder={placeholder}
        hint={hint}
        error={error}
        value={form[field]}
        onChangeText={(text) => onChange({ [field]: text })}
      />
      {form.action === 'replace' && <GroupChips form={form} onChange={onChange} />}
    </>
  );
}
