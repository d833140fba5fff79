import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listAppliedRules, MANUAL_REMOVAL } from '../../lib/links/cleanedLink';
import type { CleanedLink } from '../../lib/links/cleanedLink';
import { diffLink } from '../../lib/links/linkDiff';
import { getPercentShorter } from '../../utils/urlDiff';
import { useOpenRule } from '../navigation/useOpenRule';
import { AppChip } from '../ui/AppChip';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { DiffRows } from './DiffRows';
import { ResultText } from './UrlText';

export function ShorterLabel({ link }: { link: CleanedLink }): ReactNode {
  const percent = getPercentShorter(link.original, link.result);
  if (percent <= 0) return null;
  return (
    <AppText variant="bodyStrong" color="added" style={styles.shorter}>
      {percent}% shorter
    </AppText>
  );
}

export function RuleChips({ link }: { link: CleanedLink }): ReactNode {
  const openRule = useOpenRule();
  return listAppliedRules(link).map(({ ruleId, ruleName }) => (
    <AppChip
      key={ruleId}
      label={ruleName}
      onPress={ruleId === MANUAL_REMOVAL.ruleId ? undefined : () => openRule(ruleId)}
    />
  ));
}

/** The result of a whole chain, what changed, and which rules changed it. */
export function UrlDiff({ link }: { link: CleanedLink }): ReactNode {
  return (
    <Column gap="md">
      <ResultText text={link.result} />
      <DiffRows rows={diffLink(link)} />
      <Row wrap>
        <ShorterLabel link={link} />
        <RuleChips link={link} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ shorter: { marginRight: 'auto' } });
