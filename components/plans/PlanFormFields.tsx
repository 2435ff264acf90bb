// Every field of the plan form, in sections. It needs react-hook-form's FormProvider above it.
import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { findRegion } from '@/src/emergencyNumbers/regions';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePalette } from '@/src/hooks/usePalette';
import {
  findNumberDifference,
  isNumberField,
  type NumberFieldName,
} from '@/src/plans/bundledNumbers';
import {
  PLAN_FIELDS,
  PLAN_SECTIONS,
  type PlanDraft,
  type PlanFieldName,
} from '@/src/plans/planForm';
import { radius, spacing, touchTarget } from '@/src/ui/tokens';

import { PlanTextField } from './PlanTextField';

export function PlanFormFields({ onChooseRegion }: { onChooseRegion: () => void }): ReactElement {
  function renderField(fieldName: PlanFieldName): ReactElement {
    if (fieldName === 'regionCode') return <RegionField key={fieldName} onPress={onChooseRegion} />;
    if (isNumberField(fieldName)) return <NumberField key={fieldName} fieldName={fieldName} />;
    return <PlanTextField key={fieldName} fieldName={fieldName} />;
  }

  return (
    <View style={styles.sections}>
      {PLAN_SECTIONS.map(({ title, hint, fieldNames }) => (
        <View key={title} style={styles.section}>
          <View>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {hint}
            </AppText>
          </View>
          {fieldNames.map(renderField)}
        </View>
      ))}
    </View>
  );
}

function RegionField({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  const {
    field: { value },
    fieldState: { error },
  } = useController<PlanDraft>({ name: 'regionCode' });
  const { label, placeholder = '' } = PLAN_FIELDS.regionCode;
  const title = findRegion(value)?.name ?? placeholder;
  useAnnouncement(error?.message ?? null);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <NavigationRow
        title={title}
        accessibilityLabel={`${label}, ${title}`}
        onPress={onPress}
        style={[
          styles.regionRow,
          { borderColor: error ? palette.emergency.text : palette.controlBorder },
        ]}
      />
      {error && (
        <AppText variant="caption" color="emergency">
          {error.message}
        </AppText>
      )}
    </View>
  );
}

function NumberField({ fieldName }: { fieldName: NumberFieldName }): ReactElement {
  const { control, setValue } = useFormContext<PlanDraft>();
  const { errors } = useFormState({ control, name: fieldName });
  const [regionCode, localNumber, hotlineNumber] = useWatch({
    control,
    name: ['regionCode', 'localNumber', 'hotlineNumber'],
  });
  const { message, suggestedNumber } =
    findNumberDifference({ regionCode, localNumber, hotlineNumber }, fieldName) ?? {};
  const suggestionLink = suggestedNumber !== undefined && (
    <TextLink
      label={`Use ${suggestedNumber}`}
      onPress={() =>
        setValue(fieldName, suggestedNumber, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
  return (
    <View style={styles.field}>
      <PlanTextField fieldName={fieldName} />
      {message && !errors[fieldName] ? (
        <Notice message={message}>{suggestionLink}</Notice>
      ) : (
        suggestionLink
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xxl, paddingTop: spacing.sm },
  section: { gap: spacing.lg },
  field: { gap: spacing.xs },
  regionRow: {
    minHeight: touchTarget.emergency,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
});
