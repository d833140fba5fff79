import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { compileDraftPattern } from '../../../lib/customRules/ruleDraft';
import type { RuleForm } from '../../../lib/customRules/ruleForm';
import type { CustomRuleAction } from '../../../lib/engine/types';
import { SPACING } from '../../theme';
import { AppChip } from '../../ui/AppChip';
import { Row } from '../../ui/layout';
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
      <SegmentedButtons
        value={form.action}
        onValueChange={(action) => onChange({ action })}
        buttons={(Object.keys(ACTIONS) as CustomRuleAction[]).map((action) => ({
          value: action,
          label: ACTIONS[action].segment,
          labelStyle: styles.segmentLabel,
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

const styles = StyleSheet.create({
  segmentLabel: { paddingVertical: SPACING.xs, marginHorizontal: -SPACING.md, maxWidth: undefined },
});
