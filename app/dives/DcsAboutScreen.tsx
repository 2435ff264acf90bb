// "About this figure": where the DCS figure comes from and what it cannot say.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import dcsModel from '@/assets/data/dcs-model.json';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { type DepthUnit, formatDepth } from '@/src/dives/depthUnit';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { spacing } from '@/src/ui/tokens';

export function DcsAboutScreen(): ReactElement {
  const unit = useDepthUnit();
  return (
    <ScreenLayout eyebrow="DCS in similar dives" title="About this figure">
      <Notice
        tone="emergency"
        title="It cannot rule out DCS"
        message="Decompression sickness (DCS) can follow any dive. If there are symptoms, call now."
      />
      {listSections(unit).map(({ icon, title, paragraphs }) => (
        <CardContainer key={title}>
          <View style={styles.heading}>
            <IconTile icon={icon} />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </CardContainer>
      ))}
    </ScreenLayout>
  );
}

function listSections(unit: DepthUnit): { icon: IconName; title: string; paragraphs: string[] }[] {
  const { citation, dataset, envelope } = dcsModel;
  return [
    {
      icon: 'people-outline',
      title: 'What it is',
      paragraphs: [
        `Researchers fitted a model to ${dataset.diveCount.toLocaleString('en-GB')} recorded dives by ${dataset.diverCount.toLocaleString('en-GB')} divers. DCS followed ${dataset.caseCount} of those dives.`,
        'The figure is that model’s rate for dives like this one. It depends mostly on the gas in the tissues at surfacing, and also on the number of gases, earlier dives and the surface interval. Your gradient factors do not change it.',
      ],
    },
    {
      icon: 'person-outline',
      title: 'What it is not',
      paragraphs: [
        'It is not your risk. It knows nothing about your body, your health, the cold or how hard you worked.',
        'It is not the everyday rate either. DCS is 16 to 100 times more common in this database than the rate usually quoted for recreational diving.',
        'A second dive can score lower than the first. That does not make it safer.',
      ],
    },
    {
      icon: 'resize-outline',
      title: 'When it is shown',
      paragraphs: [
        `Only for open-circuit dives without helium, from ${formatDepth(envelope.minDepthM, unit)} to ${formatDepth(envelope.maxDepthM, unit)} and ${envelope.minDiveTimeMin} to ${envelope.maxDiveTimeMin} minutes, that end with the tissues between ${envelope.minSurfaceGf * 100}% and ${envelope.exclusiveMaxSurfaceGf * 100}% of their limit.`,
        `The ${envelope.minSurfaceGf * 100}% is the study’s own minimum. Topside chose the other limits. Outside them you see the reason and no number.`,
      ],
    },
    {
      icon: 'help-circle-outline',
      title: 'What is unconfirmed',
      paragraphs: [
        'The equation comes from a second-hand copy and has not been checked against the paper. If the paper measures tissue gas differently, these figures are too low.',
        'No test of the model on other divers has been reported.',
      ],
    },
    {
      icon: 'book-outline',
      title: 'Source',
      paragraphs: [
        `${citation.authors}. ${citation.title}. ${citation.publication}. doi:${citation.doi}`,
        `Equation copied from: ${citation.coefficientSource}`,
      ],
    },
  ];
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
