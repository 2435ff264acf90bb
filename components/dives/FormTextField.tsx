// A TextField bound to one field of the surrounding FormProvider.
import type { ComponentProps, ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

export function FormTextField({
  name,
  ...fieldProps
}: ComponentProps<typeof TextField> & { name: string }): ReactElement {
  return (
    <Controller
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
