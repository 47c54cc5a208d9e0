import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldErrorCode, fieldRefusal, type Problem, Refused } from '@pos/core';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  type Resolver,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { errorText } from '@/i18n';
import { refreshSession } from './session';

interface Task {
  /** Ignored while an earlier run is going on, so that a double tap does nothing twice. */
  run(work: () => Promise<unknown>): Promise<void>;
  isRunning: boolean;
  /** What went wrong in the last run, and what to do. */
  error: string | null;
}

export function useTask(): Task {
  const isBusy = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      // An administrator may have reset the PIN since the session was read.
      if (failure instanceof Refused && failure.problem.code === 'pin_not_set') void refreshSession();
      setError(errorText(failure));
    } finally {
      isBusy.current = false;
      setIsRunning(false);
    }
  }
  return { run, isRunning, error };
}

/** A till command's outcome, with a refusal thrown like any call's. */
export function completed<Made extends { outcome: string }>(
  result: Made | { outcome: 'refused'; problem: Problem },
): Exclude<Made, { outcome: 'refused' }> {
  if ('problem' in result) throw new Refused(result.problem);
  return result as Exclude<Made, { outcome: 'refused' }>;
}

/** Thrown from `submit`, it appears beside the field. */
export const fieldError = (name: string, code: FieldErrorCode): Refused => new Refused(fieldRefusal(name, code));

interface ApiFormOptions<Values, Schema extends z.ZodType<object, object>> {
  /** The API's own, so that a rule is written once for the form and the server. */
  schema: Schema;
  defaultValues: Values;
  toInput(values: Values): z.input<Schema>;
  submit(input: z.input<Schema>, values: Values): Promise<unknown>;
}

export interface ApiForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  control: UseFormReturn<Values>['control'];
  submit(): void;
  saving: boolean;
  error: string | null;
}

/** The server's field errors go beside their fields, and any other failure into `error`. The form is always kept. */
export function useApiForm<Values extends FieldValues, Schema extends z.ZodType<object, object>>(
  options: ApiFormOptions<Values, Schema>,
): ApiForm<Values> {
  const { schema, defaultValues, toInput, submit } = options;
  const validate = zodResolver(schema as z.ZodType<FieldValues, FieldValues>) as Resolver;
  const resolver: Resolver<Values> = async (values, context, settings) => {
    const { errors } = await validate(toInput(values), context, settings as never);
    return Object.keys(errors).length > 0 ? { values: {}, errors: errors as never } : { values, errors: {} };
  };
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values>, resolver });
  const task = useTask();

  async function save(values: Values): Promise<void> {
    try {
      await submit(toInput(values), values);
    } catch (error) {
      const errors = error instanceof Refused && error.problem.code === 'invalid_input' ? error.problem.errors : [];
      const shown = errors.filter(({ field }) => get(values, field) !== undefined);
      for (const { field, code } of shown)
        form.setError(field as FieldPath<Values>, { message: code }, { shouldFocus: true });
      if (shown.length === 0 || shown.length < errors.length) throw error;
    }
  }

  return {
    form,
    control: form.control,
    submit: () => void task.run(form.handleSubmit(save)),
    saving: task.isRunning,
    error: task.error,
  };
}
