// The topics of the papers in the installed pack.
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChipRow } from '@/components/ui/ChoiceChip';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function TopicList({ topics }: { topics: string[] }): ReactElement | null {
  if (topics.length === 0) return null;
  return (
    <>
      <SectionLabel>Topics it covers</SectionLabel>
      <CardContainer>
        <ChipRow>
          {topics.map((topic) => (
            <Badge
              key={topic}
              label={topic.charAt(0).toUpperCase() + topic.slice(1)}
              tone="neutral"
            />
          ))}
        </ChipRow>
      </CardContainer>
    </>
  );
}
