// One quotation: its heading, the quoted sentences among their neighbours, and the reference.
import { Fragment, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/src/hooks/usePalette';
import type { ExcerptParagraph, Quotation } from '@/src/research/createQuotations';
import {
  formatAuthorsAndYear,
  formatFullReference,
  formatHeadings,
} from '@/src/research/formatReference';
import { fontFamily, spacing } from '@/src/ui/tokens';

export function QuotationCard({ quotation }: { quotation: Quotation }): ReactElement {
  const styles = useStyles();
  const { headings, paragraphs, reference } = quotation;
  return (
    <CardContainer>
      <AppText role="heading" variant="label" color="primary">
        {formatHeadings(headings) || reference.title}
      </AppText>
      <View style={styles.excerpt}>
        {paragraphs.map((paragraph, index) => (
          <Paragraph key={index} {...paragraph} />
        ))}
      </View>
      <View accessible style={styles.reference}>
        <View style={styles.authorRow}>
          <Icon name="book-outline" size="small" color="primary" />
          <AppText variant="label">{formatAuthorsAndYear(reference)}</AppText>
        </View>
        <AppText variant="small" color="secondaryText" selectable>
          {formatFullReference(reference)}
        </AppText>
      </View>
    </CardContainer>
  );
}

function Paragraph({ sentences, isListItem, followsOmission }: ExcerptParagraph): ReactElement {
  const styles = useStyles();
  return (
    <>
      {followsOmission && (
        <AppText accessibilityLabel="Some text is left out" variant="caption" color="secondaryText">
          […]
        </AppText>
      )}
      <View style={styles.paragraph}>
        {isListItem && (
          <AppText aria-hidden color="secondaryText" style={styles.bullet}>
            •
          </AppText>
        )}
        <AppText color="secondaryText" selectable>
          {sentences.map(({ text, isQuoted }, index) => (
            <Fragment key={index}>
              {index > 0 && ' '}
              <Text style={isQuoted && styles.quotedSentence}>{text}</Text>
            </Fragment>
          ))}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  excerpt: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: palette.primary.border,
  },
  paragraph: { flexDirection: 'row', gap: spacing.sm },
  bullet: { flexShrink: 0 },
  quotedSentence: {
    color: palette.text,
    fontFamily: fontFamily.semiBold,
    backgroundColor: palette.hotline.tint,
  },
  reference: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
