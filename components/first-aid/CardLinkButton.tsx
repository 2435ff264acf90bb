// The button that leads from a step or note to the prompter, script, exam, card or step it needs.
import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { getCard } from '@/src/cards/catalogue';
import type { CardLink } from '@/src/cards/types';
import { usePalette } from '@/src/hooks/usePalette';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { radius, spacing, touchTarget } from '@/src/ui/tokens';

function resolveLink(link: CardLink): { label: string; icon: IconName; action: NavigationAction } {
  switch (link.kind) {
    case 'card':
      return {
        label: link.label ?? getCard(link.cardKey).title,
        icon: 'medkit-outline',
        // Pushed, so that Back returns to the step that holds the link.
        action: StackActions.push('Card', { cardKey: link.cardKey }),
      };
    case 'step':
      return {
        label: link.label,
        icon: 'play-forward-outline',
        action: CommonActions.setParams({ stepKey: link.stepKey }),
      };
    case 'cpr': {
      const { age, withOpeningBreaths, requiresBreaths } = link;
      return {
        label: age && age !== 'adult' ? `CPR prompter for a ${age}` : 'Open the CPR prompter',
        icon: 'heart',
        action: CommonActions.navigate('Cpr', { age, withOpeningBreaths, requiresBreaths }),
      };
    }
    case 'script':
      return {
        label: link.channel === 'radio' ? 'What to say on the radio' : 'What to say on the call',
        icon: link.channel === 'radio' ? 'radio-outline' : 'chatbubbles-outline',
        action: CommonActions.navigate('CallScript', { channel: link.channel }),
      };
    case 'neuro_exam':
      return {
        label: 'Run the neuro exam',
        icon: 'body-outline',
        action: CommonActions.navigate('NeuroExam'),
      };
  }
}

export function CardLinkButton({ link }: { link: CardLink }): ReactElement {
  const navigation = useNavigation();
  const guardPress = useRepeatPressGuard();
  const { label, icon, action } = resolveLink(link);
  const tone = link.kind === 'cpr' ? 'emergency' : 'primary';
  const { tint, border } = usePalette()[tone];
  return (
    <PressTarget
      accessibilityLabel={label}
      onPress={() => guardPress(() => navigation.dispatch(action))}
      style={[styles.button, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name={icon} size="large" color={tone} />
      <AppText variant="bodyStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" color={tone} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.emergency,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  label: { flex: 1 },
});
