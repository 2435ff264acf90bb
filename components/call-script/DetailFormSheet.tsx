// The editor of a script value that is typed.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ChipRow, ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';
import type { DetailForm, DetailTexts } from '@/src/callScript/detailForms';
import { type IncidentChanges, MAX_DETAIL_LENGTH } from '@/src/callScript/incidentChanges';

import { EditorSheet } from './EditorSheet';

interface DetailFormSheetProps {
  form: DetailForm;
  onSave: (changes: IncidentChanges) => void;
  onClose: () => void;
  /** Another way to supply the value, offered until the user starts typing. */
  alternative?: ReactNode;
}

export function DetailFormSheet({
  form: { title, inputs, schema },
  onSave,
  onClose,
  alternative,
}: DetailFormSheetProps): ReactElement {
  const { control, formState, handleSubmit, setFocus } = useForm<
    DetailTexts,
    unknown,
    IncidentChanges
  >({
    defaultValues: Object.fromEntries(inputs.map(({ name, value }) => [name, String(value ?? '')])),
    resolver: zodResolver(schema),
  });
  const submitForm = (): void => void handleSubmit(onSave)();

  function finishInput(inputIndex: number): void {
    const nextInput = inputs.at(inputIndex + 1);
    if (nextInput) setFocus(nextInput.name);
    else submitForm();
  }

  return (
    <EditorSheet title={title} isDirty={formState.isDirty} onSave={submitForm} onClose={onClose}>
      {inputs.map((input, inputIndex) => (
        <Controller
          key={input.name}
          name={input.name}
          control={control}
          render={({ field, fieldState }) => (
            <>
              {input.quickAnswers && (
                <ChipRow>
                  {input.quickAnswers.map((answer) => (
                    <ChoiceChip
                      key={answer}
                      role="radio"
                      label={answer}
                      isSelected={field.value === answer}
                      onPress={() => {
                        field.onChange(answer);
                        submitForm();
                      }}
                    />
                  ))}
                </ChipRow>
              )}
              <TextField
                ref={field.ref}
                label={input.label}
                hint={input.hint}
                suffix={input.unit}
                inputMode={input.inputMode}
                autoFocus={inputIndex === 0 && !input.quickAnswers}
                maxLength={MAX_DETAIL_LENGTH}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                returnKeyType={inputIndex === inputs.length - 1 ? 'done' : 'next'}
                submitBehavior="submit"
                onSubmitEditing={() => finishInput(inputIndex)}
              />
            </>
          )}
        />
      ))}
      {!formState.isDirty && alternative}
    </EditorSheet>
  );
}
