// The Plans tab: the plan in use, the other saved plans, and the ways to add one.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ActivePlanCard } from '@/components/plans/ActivePlanCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LoadingMessage } from '@/components/ui/LoadingMessage';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import {
  useActivePlan,
  usePlans,
  usePlansActiveFirst,
  usePlanStore,
} from '@/src/context/PlansContext';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { formatRevisionDate } from '@/src/plans/formatPlanField';
import { spacing } from '@/src/ui/tokens';

export function PlanListScreen(): ReactElement {
  const navigation = useNavigation();
  const plans = usePlansActiveFirst();
  const activePlan = useActivePlan();

  function renderPlan({ item: plan }: { item: ActionPlan }): ReactElement {
    const openPlan = (): void => navigation.navigate('Plan', { planId: plan.id });
    return plan === activePlan ? (
      <ActivePlanCard plan={plan} onPress={openPlan} />
    ) : (
      <NavigationRow
        icon="boat"
        title={plan.name}
        subtitle={`${plan.siteOrVessel} · ${formatRevisionDate(plan.updatedAt)}`}
        onPress={openPlan}
      />
    );
  }

  return (
    <ScreenLayout
      eyebrow="Boats and sites"
      title="Action plans"
      isScrollable={false}
      footer={
        <ButtonRow>
          <ActionButton
            label="New plan"
            appearance="outline"
            onPress={() => navigation.navigate('PlanEditor')}
          />
          <ActionButton
            label="Scan sheet"
            icon="qr-code-outline"
            onPress={() => navigation.navigate('ScanSheet')}
          />
        </ButtonRow>
      }
    >
      <FlatList
        {...screenListProps}
        data={plans}
        renderItem={renderPlan}
        ListEmptyComponent={EmptyListMessage}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <NavigationRow
              icon="list-circle"
              title="Before you leave"
              subtitle="Check this phone is ready"
              onPress={() => navigation.navigate('BeforeYouLeave')}
            />
            {plans.length > 0 && <SectionLabel>Your plans</SectionLabel>}
          </>
        }
      />
    </ScreenLayout>
  );
}

function EmptyListMessage(): ReactElement {
  const planStore = usePlanStore();
  const { status } = usePlans();

  if (status === 'loading') return <LoadingMessage message="Loading your plans" />;
  if (status === 'failed') {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="warning"
        title="Your plans did not load"
        message="The call buttons still work."
      >
        <ActionButton label="Try again" appearance="tint" onPress={() => planStore.loadPlans()} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="boat-outline"
      title="No plans yet"
      message="A plan says who to call and where the oxygen is."
    />
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.sm } });
