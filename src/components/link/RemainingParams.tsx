import { useState } from 'react';
import type { ReactNode } from 'react';

import { useAppModel } from '../../hooks/useAppModel';
import { describeSaveError } from '../../lib/customRules/customRule';
import { createSiteParamDraft } from '../../lib/customRules/ruleTemplates';
import type { RewriteEvent } from '../../lib/links/cleanedLink';
import { getSite } from '../../utils/hostnames';
import { parseUrlWithParams } from '../../utils/urlParams';
import { AppButton } from '../ui/AppButton';
import { AppChip } from '../ui/AppChip';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';

const COLLAPSED_KEY_COUNT = 8;

function listQueryKeys(href: string): string[] {
  const keys = parseUrlWithParams(href)?.queryParams.map((param) => param.key);
  return [...new Set(keys)].filter((key) => key !== '');
}

/** The parameters left in a result. Each can be removed once, or by a new rule for the site. */
export function RemainingParams({ event }: { event: RewriteEvent }): ReactNode {
  const { linkEvents, customRules, toasts } = useAppModel();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const keys = listQueryKeys(event.result);
  const visibleKeys = isExpanded ? keys : keys.slice(0, COLLAPSED_KEY_COUNT);
  const site = getSite(event.result);

  function removeOnce(key: string): void {
    setSelectedKey(null);
    linkEvents.removeParam(event, key);
  }

  async function removeAlways(key: string): Promise<void> {
    setSelectedKey(null);
    try {
      await customRules.append([createSiteParamDraft(site, key)]);
      linkEvents.removeParam(event, key);
      toasts.show('Rule added to My Rules');
    } catch (error) {
      toasts.show(describeSaveError(error));
    }
  }

  if (keys.length === 0) return null;
  return (
    <Column gap="sm">
      <AppText variant="caption" color="onSurfaceVariant">
        Still in the link. Tap one to remove it.
      </AppText>
      <Row wrap>
        {visibleKeys.map((key) => (
          <AppChip
            key={key}
            isCode
            icon="minus-circle-outline"
            label={key}
            accessibilityLabel={`Remove ${key}`}
            onPress={() => setSelectedKey(key)}
          />
        ))}
        {visibleKeys.length < keys.length && (
          <AppChip
            label={`${keys.length - visibleKeys.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {selectedKey !== null && (
        <AppDialog
          title={`Remove “${selectedKey}”?`}
          message={`The page may need it. “Always” adds a rule for ${site} to My Rules.`}
          onDismiss={() => setSelectedKey(null)}
        >
          <AppButton
            mode="contained"
            label="From this link"
            onPress={() => removeOnce(selectedKey)}
          />
          <AppButton
            mode="outlined"
            label="Always on this site"
            onPress={() => void removeAlways(selectedKey)}
          />
        </AppDialog>
      )}
    </Column>
  );
}
