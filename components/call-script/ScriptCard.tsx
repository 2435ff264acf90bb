// A script in large type. Values are highlighted, and a tap on a sentence edits its value.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import {
  formatLineEnding,
  formatScriptLine,
  MISSING_VALUE_PROMPTS,
  type ScriptField,
  type ScriptLine,
} from '@/src/callScript/scriptLine';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { fontFamily, radius, spacing } from '@/src/ui/tokens';

interface ScriptCardProps {
  paragraphs: ScriptLine[][];
  onEdit: (field: ScriptField) => void;
}

// Beyond this, "emergency." no longer fits one line of a 320-point screen.
const MAX_FONT_SCALE = 1.8;

export function ScriptCard({ paragraphs, onEdit }: ScriptCardProps): ReactElement {
  const styles = useStyles();
  return (
    <CardContainer style={styles.card}>
      {paragraphs.map((lines, paragraphIndex) => (
        <View key={paragraphIndex} style={[styles.paragraph, paragraphIndex > 0 && styles.divider]}>
          {lines.map((line, lineIndex) => (
            <Sentence key={lineIndex} line={line} onEdit={onEdit} />
          ))}
        </View>
      ))}
    </CardContainer>
  );
}

function Sentence({
  line,
  onEdit,
}: {
  line: ScriptLine;
  onEdit: (field: ScriptField) => void;
}): ReactElement {
  const styles = useStyles();
  const { field } = line;
  if (!field) {
    return (
      <View style={styles.sentence}>
        <SentenceText line={line} />
      </View>
    );
  }
  return (
    <PressTarget
      accessibilityLabel={formatScriptLine(line)}
      accessibilityHint="Edits this detail"
      onPress={() => onEdit(field)}
      style={styles.sentence}
    >
      {line.value === null ? (
        <SentenceWithGap line={line} prompt={MISSING_VALUE_PROMPTS[field]} />
      ) : (
        <SentenceText line={line} />
      )}
    </PressTarget>
  );
}

function SentenceText({ line }: { line: ScriptLine }): ReactElement {
  const styles = useStyles();
  const { before, value } = line;
  return (
    <AppText variant="readAloud" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {before && value ? `${before} ` : before}
      {value ? (
        <AppText
          variant="readAloud"
          color="hotline"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {formatLineEnding(line)}
    </AppText>
  );
}

function SentenceWithGap({ line, prompt }: { line: ScriptLine; prompt: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.gapRow}>
      <SentenceText line={{ before: line.before }} />
      <View style={styles.prompt}>
        <Icon name="add" color="warning" />
        <AppText variant="bodyStrong" color="warning" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {prompt}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  paragraph: { paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderColor: palette.border },
  sentence: { justifyContent: 'center', paddingVertical: spacing.xs },
  value: { fontFamily: fontFamily.bold, backgroundColor: palette.hotline.tint },
  gapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  prompt: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.warning.border,
    backgroundColor: palette.warning.tint,
  },
}));
