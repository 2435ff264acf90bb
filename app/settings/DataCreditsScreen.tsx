// Attribution and licences of the bundled numbers, boundaries and place names.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import {
  getNumbersCompilationDate,
  listNumberSources,
} from '@/src/emergencyNumbers/listNumberSources';
import { LOCATION_DATA_NOTICES } from '@/src/location/dataNotices';

export function DataCreditsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="About" title="Numbers and map data">
      <Notice
        tone="primary"
        message={`The numbers were compiled on ${getNumbersCompilationDate()} and can change. Confirm them locally before you go out.`}
      />
      {LOCATION_DATA_NOTICES.map(({ title, text, url }) => (
        <CardContainer key={title}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption">{text}</AppText>
          <AppText variant="caption" color="secondaryText" selectable>
            {url}
          </AppText>
        </CardContainer>
      ))}
      <SectionLabel>Sources of the numbers</SectionLabel>
      <CardContainer>
        {listNumberSources().map(({ id, citation, url }) => (
          <View key={id}>
            <AppText variant="label">{citation}</AppText>
            {url && (
              <AppText variant="caption" color="secondaryText" selectable>
                {url}
              </AppText>
            )}
          </View>
        ))}
      </CardContainer>
    </ScreenLayout>
  );
}
