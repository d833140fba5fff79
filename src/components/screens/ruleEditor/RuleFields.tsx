import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import type { DraftErrors } from '../../../lib/customRules/ruleDraft';
import type { RuleForm } from '../../../lib/customRules/ruleForm';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';
import { ActionFields } from './ActionFields';

interface RuleFieldsProps {
  form: RuleForm;
  errors: DraftErrors;
  onChange(changes: Partial<RuleForm>): void;
}

export function RuleFields({ form, errors, onChange }: RuleFieldsProps): ReactNode {
  return (
    <>
      <Card>
        <TextField
          label="Name"
          placeholder="What the rule does"
          value={form.name}
          error={errors.name}
          onChangeText={(name) => onChange({ name })}
        />
        <TextField
          kind="code"
          multiline
          label="Pattern"
          placeholder={String.raw`^https://site\.example/(.*)`}
          hint="A regular expression, tested against the whole link."
          value={form.pattern}
          error={errors.pattern}
          onChangeText={(pattern) => onChange({ pattern })}
        />
      </Card>
      <Card>
        <ActionFields form={form} error={errors.argument} onChange={onChange} />
      </Card>
      <Card isFlush>
        <SwitchRow
          label="Ignore upper and lower case"
          value={form.caseInsensitive}
          onChange={(caseInsensitive) => onChange({ caseInsensitive })}
        />
        <Divider />
        <SwitchRow
          label="Enabled"
          value={form.enabled}
          onChange={(enabled) => onChange({ enabled })}
        />
      </Card>
    </>
  );
}
