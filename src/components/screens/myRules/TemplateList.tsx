import type { ReactNode } from 'react';

import { RULE_TEMPLATES } from '../../../lib/customRules/ruleTemplates';
import { useRootNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ActionRow } from '../../ui/ListRow';

export function TemplateList(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <RowGroup title="Start from a template">
      {RULE_TEMPLATES.map(({ id, draft, description }) => (
        <ActionRow
          key={id}
          label={draft.name}
          description={description}
          onPress={() => navigation.navigate('RuleEditor', { templateId: id })}
        />
      ))}
    </RowGroup>
  );
}
