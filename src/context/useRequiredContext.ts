// Reads a context that has no default value.
import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null)
    throw new Error('Context value is null: the provider is missing from AppProviders');
  return value;
}
