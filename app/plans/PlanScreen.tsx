// One plan, read-only, with its actions: use, edit, print, share, duplicate and delete.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { DeletePlanSheet } from '@/components/plans/DeletePlanSheet';
import { PlanDetails } from '@/components/plans/PlanDetails';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PdfFailureNotice } from '@/components/ui/PdfFailureNotice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextLink } from '@/components/ui/TextLink';
import { usePlan } from '@/src/context/PlansContext';
import { useIsSettled } from '@/src/hooks/useIsSettled';
import { usePdfExport } from '@/src/hooks/usePdfExport';
import { usePlanActivation } from '@/src/hooks/usePlanActivation';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { createCopyName } from '@/src/plans/createCopyName';
import { formatRevisionDate } from '@/src/plans/formatPlanField';
import type { PdfDocument } from '@/src/services/PdfService';
import { spacing } from '@/src/ui/tokens';

// Reading a plan in an emergency should not wait for the schema, encoder and template to load.
function buildSheetPdf(plan: ActionPlan): PdfDocument {
  const {
    createSheetPdf,
  }: typeof import('@/src/plans/sheet/createSheetPdf') = require('@/src/plans/sheet/createSheetPdf');
  return createSheetPdf(plan);
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const plan = usePlan(route.params.planId);
  if (plan) return <SavedPlan key={plan.id} plan={plan} />;
  return (
    <ScreenLayout title="Action plan">
      <StateMessage
        icon="trash-outline"
        tone="neutral"
        title="Plan deleted"
        message="Go back to see your other plans."
      />
    </ScreenLayout>
  );
}

function SavedPlan({ plan }: { plan: ActionPlan }): ReactElement {
  const navigation = useNavigation();
  const { isActive, overridingRegion, activatePlan, deactivatePlan } = usePlanActivation(plan);
  const { printPdf, sharePdf, failure } = usePdfExport(() => buildSheetPdf(plan));
  const [isDeleting, setIsDeleting] = useState(false);
  // "Use this plan" appears where the editor's Save button was.
  const isSettled = useIsSettled();

  function editPlan(): void {
    navigation.navigate('PlanEditor', { source: { mode: 'edit', plan } });
  }

  function duplicatePlan(): void {
    const copy = { ...plan, name: createCopyName(plan.name) };
    navigation.navigate('PlanEditor', { source: { mode: 'duplicate', plan: copy } });
  }

  // "Stop using" is not in the footer, where the second tap of a double tap would land on it.
  const activeNotice = overridingRegion ? (
    <Notice message={`The call buttons use ${overridingRegion.name}, the region that you chose.`}>
      <TextLink label="Use this plan's numbers" onPress={activatePlan} />
    </Notice>
  ) : (
    <Notice isAnnounced tone="success" message="In use on the call buttons" />
  );

  return (
    <ScreenLayout
      eyebrow="Action plan"
      title={plan.name}
      titleAccessory={
        <IconButton icon="create-outline" accessibilityLabel="Edit plan" onPress={editPlan} />
      }
      footer={
        isActive ? (
          activeNotice
        ) : (
          <ActionButton
            label="Use this plan"
            icon="checkmark"
            isDisabled={!isSettled}
            onPress={activatePlan}
          />
        )
      }
      sheet={
        isDeleting && (
          <DeletePlanSheet
            plan={plan}
            onDeleted={navigation.goBack}
            onCancel={() => setIsDeleting(false)}
          />
        )
      }
    >
      <ButtonRow>
        <ActionButton
          label="Print A5"
          icon="print-outline"
          appearance="outline"
          onPress={printPdf}
        />
        <ActionButton
          label="Share"
          accessibilityLabel="Share PDF"
          icon="share-outline"
          appearance="outline"
          onPress={sharePdf}
        />
      </ButtonRow>
      {failure && <PdfFailureNotice failure={failure} />}
      <PlanDetails plan={plan} />
      <AppText variant="caption" color="secondaryText" isCentered style={styles.revision}>
        Revised {formatRevisionDate(plan.updatedAt)}
      </AppText>
      {isActive && (
        <ActionButton label="Stop using this plan" appearance="outline" onPress={deactivatePlan} />
      )}
      <ButtonRow>
        <ActionButton label="Duplicate" appearance="outline" onPress={duplicatePlan} />
        <ActionButton
          label="Delete plan"
          appearance="outline"
          tone="emergency"
          onPress={() => setIsDeleting(true)}
        />
      </ButtonRow>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ revision: { marginVertical: spacing.sm } });
