// "What you might see". A long list starts collapsed, so that the steps stay within reach.
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { TextLink } from '@/components/ui/TextLink';
import type { Statement } from '@/src/cards/types';

import { StatementItem } from './StatementItem';

const COLLAPSED_SIGN_COUNT = 5;

export function SignList({ signs }: { signs: Statement[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSigns = isExpanded ? signs : signs.slice(0, COLLAPSED_SIGN_COUNT);
  return (
    <CardContainer>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        What you might see
      </AppText>
      {visibleSigns.map((sign) => (
        <StatementItem key={sign.text} statement={sign} />
      ))}
      {signs.length > COLLAPSED_SIGN_COUNT && (
        <TextLink
          label={isExpanded ? 'Show fewer signs' : `Show all ${signs.length} signs`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </CardContainer>
  );
}
