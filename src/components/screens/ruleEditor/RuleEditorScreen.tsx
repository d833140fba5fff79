import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useAppModel } from '../../../hooks/useAppModel';
import { useRuleForm } from '../../../hooks/useRuleForm';
import { describeSaveError } from '../../../lib/customRules/customRule';
import { EMPTY_DRAFT } from '../../../lib/customRules/ruleDraft';
import { RULE_TEMPLATES } from '../../../lib/customRules/ruleTemplates';
import type { RootParams } from '../../navigation/routes';
import { Screen, ScreenScrollView } from '../../shell/Screen';
import { SPACING } from '../../theme';
import { AppButton } from '../../ui/AppButton';
import { AppDialog } from '../../ui/AppDialog';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { RuleFields } from './RuleFields';
import { TestDock } from './TestDock';

export function RuleEditorScreen({
  navigation,
  route,
}: StackScreenProps<RootParams, 'RuleEditor'>): ReactNode {
  const { customRules, ruleDeletion } = useAppModel();
  const { ruleId, templateId } = route.params;
  const template = RULE_TEMPLATES.find(({ id }) => id === templateId);
  const savedRule = customRules.value.find(({ id }) => id === ruleId);
  const editor = useRuleForm(savedRule ?? template?.draft ?? EMPTY_DRAFT);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [saveError, setSaveError] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Covers Cancel, the hardware back button and the swipe gesture.
  usePreventRemove(editor.isDirty && status !== 'saved', ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  async function closeAfter(change: Promise<void>): Promise<void> {
    setStatus('saving');
    try {
      await change;
      setStatus('saved');
    } catch (error) {
      setSaveError(describeSaveError(error));
      setStatus('editing');
    }
  }

  function save(): void {
    const { draft } = editor;
    void closeAfter(
      savedRule ? customRules.edit(savedRule.id, draft) : customRules.append([draft]),
    );
  }

  return (
    <Screen
      title={ruleId ? 'Edit rule' : 'New rule'}
      isCompact
      isTitleCentered
      leading={<AppButton label="Cancel" onPress={() => navigation.goBack()} />}
      trailing={
        <AppButton
          mode="contained"
          label="Save"
          disabled={!editor.isValid || status !== 'editing'}
          style={styles.save}
          onPress={save}
        />
      }
    >
      {saveError !== null && (
        <Column role="alert" style={styles.error}>
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title="Not saved"
            description={saveError}
          />
        </Column>
      )}
      <ScreenScrollView>
        {savedRule?.isTooSlow && (
          <Notice
            tone="warning"
            icon="timer-sand"
            title="Turned off: too slow"
            description="Simplify the pattern, then turn the rule on again."
          />
        )}
        <RuleFields form={editor.form} errors={editor.visibleErrors} onChange={editor.changeForm} />
        {ruleId !== undefined && (
          <AppButton
            icon="delete-outline"
            label="Delete rule"
            color="error"
            disabled={status !== 'editing'}
            onPress={() => void closeAfter(ruleDeletion.deleteRules([ruleId]))}
          />
        )}
      </ScreenScrollView>
      <TestDock
        draft={editor.isTestable ? editor.draft : null}
        ruleId={ruleId}
        initialUrl={template?.testUrl ?? ''}
      />
      {blockedAction && (
        <AppDialog
          title="Discard changes?"
          message="Your changes to this rule haven't been saved."
          dismissLabel="Keep editing"
          action={{
            label: 'Discard',
            isDestructive: true,
            onPress: () => navigation.dispatch(blockedAction),
          }}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: SPACING.md },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
