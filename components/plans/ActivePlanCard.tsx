// The plan in use, with its two numbers, at the top of the list.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useCardStyles } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { Metric } from '@/components/ui/Metric';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { usePlanActivation } from '@/src/hooks/usePlanActivation';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { spacing } from '@/src/ui/tokens';

export function ActivePlanCard({
  plan,
  onPress,
}: {
  plan: ActionPlan;
  onPress: () => void;
}): ReactElement {
  const { card } = useCardStyles();
  const styles = useStyles();
  const { overridingRegion } = usePlanActivation(plan);
  return (
    <PressTarget
      accessibilityLabel={`${plan.name}, ${plan.siteOrVessel}, in use`}
      onPress={() => onPress()}
      style={[card, styles.card]}
    >
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Badge label="In use" icon="checkmark" tone="success" />
          <AppText variant="heading">{plan.name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {plan.siteOrVessel}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="secondaryText" />
      </View>
      <View style={styles.numbers}>
        <Metric label="Local" value={formatPhoneNumber(plan.localNumber)} />
        <Metric label="Dive hotline" value={formatPhoneNumber(plan.hotlineNumber)} />
      </View>
      {overridingRegion && (
        <AppText variant="caption" color="warning">
          The call buttons use {overridingRegion.name} instead.
        </AppText>
      )}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { borderColor: palette.primary.text },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  numbers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
