// The file formats that can be imported.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChipRow } from '@/components/ui/ChoiceChip';
import { SectionLabel } from '@/components/ui/SectionLabel';

const FORMAT_NAMES = ['UDDF', 'Subsurface', 'Shearwater', 'MacDive', 'Suunto DM', 'Diving Log'];

export function SupportedFormats(): ReactElement {
  return (
    <>
      <SectionLabel>Works with</SectionLabel>
      <CardContainer>
        <ChipRow>
          {FORMAT_NAMES.map((name) => (
            <Badge key={name} label={name} />
          ))}
        </ChipRow>
        <AppText variant="caption" color="secondaryText">
          Files ending in .uddf, .ssrf, .xml or .swlogdata
        </AppText>
      </CardContainer>
    </>
  );
}
