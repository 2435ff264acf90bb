// A plan's fields, read-only, in the editor's sections. Blank fields are left out.
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { DISTRESS_CHANNEL } from '@/src/emergencyNumbers/regions';
import type { PlanFields } from '@/src/plans/actionPlan';
import { findNumberDifference, isNumberField } from '@/src/plans/bundledNumbers';
import { formatPlanField } from '@/src/plans/formatPlanField';
import { PLAN_FIELDS, PLAN_SECTIONS, type PlanFieldName } from '@/src/plans/planForm';
import { spacing } from '@/src/ui/tokens';

const FIELD_ICONS: Record<PlanFieldName, IconName> = {
  name: 'document-text',
  siteOrVessel: 'boat',
  regionCode: 'earth',
  localNumber: 'call',
  hotlineNumber: 'call',
  oxygenLocation: 'fitness',
  kitLocation: 'medkit',
  aedLocation: 'flash',
  nearestChamber: 'business',
  evacRoute: 'navigate',
  callSign: 'megaphone',
  mmsi: 'keypad',
  radioChannel: 'radio',
};

const FIELD_CAUTIONS: Partial<Record<PlanFieldName, string>> = {
  nearestChamber: 'Call first.',
  radioChannel: `Mayday is always on channel ${DISTRESS_CHANNEL}.`,
};

export function PlanDetails({ plan }: { plan: PlanFields }): ReactElement {
  return (
    <>
      {PLAN_SECTIONS.map(({ title, fieldNames }) => {
        // The screen's title is the name.
        const shownFieldNames = fieldNames.filter(
          (fieldName) => fieldName !== 'name' && plan[fieldName],
        );
        if (shownFieldNames.length === 0) return null;
        return (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <CardContainer>
              {shownFieldNames.map((fieldName) => (
                <FieldRow key={fieldName} plan={plan} fieldName={fieldName} />
              ))}
            </CardContainer>
          </Fragment>
        );
      })}
    </>
  );
}

function FieldRow({
  plan,
  fieldName,
}: {
  plan: PlanFields;
  fieldName: PlanFieldName;
}): ReactElement {
  const isNumber = isNumberField(fieldName);
  const caution = isNumber
    ? findNumberDifference(plan, fieldName)?.message
    : FIELD_CAUTIONS[fieldName];
  return (
    <View accessible style={styles.row}>
      <IconTile
        icon={FIELD_ICONS[fieldName]}
        tone={fieldName === 'localNumber' ? 'emergency' : 'primary'}
      />
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          {PLAN_FIELDS[fieldName].label}
        </AppText>
        <AppText selectable variant={isNumber ? 'heading' : 'bodyStrong'}>
          {formatPlanField(plan, fieldName)}
        </AppText>
        {caution ? (
          <AppText variant="caption" color="warning">
            {caution}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
});
