import type { ReactNode } from 'react';

import { useAppModel } from '../../../hooks/useAppModel';
import { BUILT_IN_RULES } from '../../../lib/rules/builtInRules';
import { formatCount } from '../../../utils/text';
import { Logo } from '../../shell/Logo';
import { BackButton, Screen, ScreenScrollView } from '../../shell/Screen';
import { AppText } from '../../ui/AppText';
import { Card, RowGroup } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

export function AboutScreen(): ReactNode {
  const { appVersion } = useAppModel().services.system;
  return (
    <Screen title="About" isCompact leading={<BackButton />}>
      <ScreenScrollView>
        <Card>
          <Row gap="lg">
            <Logo size={64} />
            <Column grow>
              <AppText variant="heading">Linkhusk</AppText>
              <AppText color="onSurfaceVariant">Version {appVersion}</AppText>
              <AppText color="onSurfaceVariant">
                {formatCount(BUILT_IN_RULES.length, 'built-in rule')}
              </AppText>
            </Column>
          </Row>
        </Card>
        <RowGroup title="Privacy">
          <ListRow
            label="Cleaning happens on this phone"
            description="There is no account, no server, no advertising and no analytics."
          />
          <ListRow
            label="One kind of request, if you allow it"
            description="With Follow redirects on, a short link is sent to its own shortener, without cookies. Nothing else you copy leaves the phone."
          />
          <ListRow
            label="Your data stays here"
            description="Rules, settings and activity are left out of cloud backups. Export your rules to move them to another phone."
          />
        </RowGroup>
        <RowGroup title="Credits">
          <ListRow
            label="Facts about trackers"
            description="Looked up in the public lists of ClearURLs, AdGuard, uBlock Origin, Brave, Dandelion Sprout, tidy-url, Unalix, pURLfy, Neat URL, DuckDuckGo, Firefox, the Tracking Query Params Registry, MISP and url-unshort. Rules were selected by a language model and not checked against live sites."
          />
          <ListRow
            label="Type and icons"
            description="Figtree and IBM Plex Mono, under the SIL Open Font License. Material Design Icons by Pictogrammers, under the Apache License 2.0."
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
