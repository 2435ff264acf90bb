// One text field of the plan form, with its keypad, length counter and error.
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { isTooLongForSheet } from '@/src/plans/isTooLongForSheet';
import {
  getMaxTextLength,
  PLAN_FIELD_NAMES,
  PLAN_FIELDS,
  type PlanDraft,
  type PlanFieldName,
} from '@/src/plans/planForm';

const INPUT_PROPS_BY_KIND: Partial<Record<string, TextInputProps>> = {
  paragraph: { multiline: true, submitBehavior: 'newline', returnKeyType: 'default' },
  phone: { keyboardType: 'phone-pad' },
  callSign: { autoCapitalize: 'characters', autoCorrect: false },
  mmsi: { keyboardType: 'number-pad' },
};

export function PlanTextField({ fieldName }: { fieldName: PlanFieldName }): ReactElement {
  const { trigger, setFocus } = useFormContext<PlanDraft>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<PlanDraft>({ name: fieldName });
  const { label, kind, placeholder, isRequired } = PLAN_FIELDS[fieldName];
  const maxLength = getMaxTextLength(fieldName);
  const nextFieldName = PLAN_FIELD_NAMES.at(PLAN_FIELD_NAMES.indexOf(fieldName) + 1);
  const hasNextInput = nextFieldName !== undefined && nextFieldName !== 'regionCode';

  // The input has no `maxLength`, which would silently cut pasted text.
  function changeText(text: string): void {
    onChange(text);
    if (error || isTooLongForSheet(fieldName, text)) void trigger(fieldName);
  }

  const labelNotes = [!isRequired && 'Optional', maxLength && `${value.length} / ${maxLength}`];
  return (
    <TextField
      ref={ref}
      label={label}
      labelNote={labelNotes.filter(Boolean).join(' · ')}
      placeholder={placeholder}
      value={value}
      error={error?.message}
      onChangeText={changeText}
      onBlur={onBlur}
      autoComplete="off"
      returnKeyType={hasNextInput ? 'next' : 'done'}
      submitBehavior={hasNextInput ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => hasNextInput && setFocus(nextFieldName)}
      {...INPUT_PROPS_BY_KIND[kind]}
    />
  );
}
