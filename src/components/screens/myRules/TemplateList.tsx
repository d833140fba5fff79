import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppModel } from '../../../hooks/useAppModel';
import { RULE_TEMPLATES } from '../../../lib/customRules/ruleTemplates';
import { useRootNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ActionRow } from '../../ui/ListRow';

/** The templates that are not among the user's rules yet. */
export function TemplateList(): ReactNode {
  const navigation = useRootNavigation();
  const rules = useStore(useAppModel().customRules.store);
  const templates = RULE_TEMPLATES.filter(
    ({ draft }) => !rules.some((rule) => rule.name === draft.name),
  );
  if (templates.length === 0) return null;
  return (
    <RowGroup title="Start from a template">
      {templates.map(({ id, draft, description }) => (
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
