import { useState } from 'react';
import type { ReactNode } from 'react';

import { useAppModel, useSetting } from '../../../hooks/useAppModel';
import { isHostExcluded } from '../../../lib/stores/settingsStore';
import { parseHostname, removeWwwPrefix } from '../../../utils/hostnames';
import { formatCount } from '../../../utils/text';
import { BackButton, Screen, ScreenScrollView } from '../../shell/Screen';
import { AppButton, AppIconButton } from '../../ui/AppButton';
import { Card, RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';

export function ExcludedHostsScreen(): ReactNode {
  const { settings, toasts } = useAppModel();
  const excludedHosts = useSetting('excludedHosts');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function addSite(): void {
    const hostname = parseHostname(text);
    if (hostname === null) return setError('Enter a site such as example.com, or paste a link');
    const site = removeWwwPrefix(hostname);
    if (isHostExcluded(settings.value, site)) return setError('That site is already left alone');
    toasts.reportFailure(settings.addExcludedHost(site).then(() => changeText('')));
  }

  return (
    <Screen title="Sites to leave alone" isCompact leading={<BackButton />}>
      <ScreenScrollView>
        <Card>
          <TextField
            kind="code"
            label="Site"
            placeholder="example.com"
            hint="Links to it and its subdomains are never changed."
            returnKeyType="done"
            value={text}
            error={error}
            onChangeText={changeText}
            onSubmitEditing={addSite}
          />
          <Row justify="flex-end">
            <AppButton
              mode="contained"
              label="Add site"
              disabled={text.trim() === ''}
              onPress={addSite}
            />
          </Row>
        </Card>
        {excludedHosts.length === 0 ? (
          <EmptyState
            icon="hand-back-right-outline"
            title="No sites yet"
            description="If a cleaned link doesn't work, add its site here."
          />
        ) : (
          <RowGroup title={formatCount(excludedHosts.length, 'site')}>
            {excludedHosts.map((host) => (
              <ListRow
                key={host}
                label={host}
                trailing={
                  <AppIconButton
                    icon="close"
                    label={`Remove ${host}`}
                    color="onSurfaceVariant"
                    isInset
                    onPress={() => toasts.reportFailure(settings.removeExcludedHost(host))}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
