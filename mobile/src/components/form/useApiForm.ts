import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { isTransientError, RequestError } from '@/api/RequestError';
import { showErrorToast } from '../toasts';

type Options<Values extends FieldValues, Body, Result> = {
  /** Its field names are the API's, so that the server's field errors land on the right inputs. */
  schema: z.ZodType<Body, Values>;
  defaultValues: DefaultValues<Values>;
  sendBody: (body: Body) => Promise<Result>;
  onSuccess?: (result: Result) => void;
};

export type Submission = {
  submitForm: () => void;
  isSubmitting: boolean;
  isSubmitted: boolean;
  /** Whether the last attempt timed out or met a server fault. */
  isRetry: boolean;
};

export type ApiForm<Values extends FieldValues, Body> = {
  form: UseFormReturn<Values, unknown, Body>;
  submission: Submission;
};

function isFieldName<Values extends FieldValues, Body>(
  form: UseFormReturn<Values, unknown, Body>,
  name: string,
): name is FieldPath<Values> {
  return name in form.getValues();
}

/** A form that is validated, sent to the API, and keeps its input when the request fails. */
export function useApiForm<Values extends FieldValues, Body extends FieldValues, Result>({
  schema,
  defaultValues,
  sendBody,
  onSuccess,
}: Options<Values, Body, Result>): ApiForm<Values, Body> {
  const form = useForm<Values, unknown, Body>({ resolver: zodResolver(schema), defaultValues });

  // Before the first submit, react-hook-form does not recheck a field that a paste marked.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          if (name && isFieldName(form, name) && form.getFieldState(name).invalid)
            void form.trigger(name);
        },
      }),
    [form],
  );

  function showError(error: Error): void {
    const fields = error instanceof RequestError ? error.fields : {};
    const names = Object.keys(fields).filter((name) => isFieldName(form, name));
    names.forEach((name, index) =>
      form.setError(name, { message: fields[name] }, { shouldFocus: index === 0 }),
    );
    if (names.length === 0) showErrorToast(error);
  }

  const mutation = useMutation({ mutationFn: (body: Body) => sendBody(body), onError: showError });

  // In an effect, so that the discard prompt is already off when onSuccess leaves the screen.
  const reportSuccess = useEffectEvent(() => {
    if (!mutation.isSuccess) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onSuccess?.(mutation.data);
  });
  useEffect(() => reportSuccess(), [mutation.isSuccess, mutation.submittedAt]);

  function submitForm(): void {
    if (!mutation.isPending) void form.handleSubmit((body) => mutation.mutate(body))();
  }

  return {
    form,
    submission: {
      submitForm,
      isSubmitting: mutation.isPending,
      isSubmitted: mutation.isSuccess,
      isRetry: isTransientError(mutation.error),
    },
  };
}
