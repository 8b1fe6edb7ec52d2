import * as z from 'zod';
import {
  acceptInvite,
  requestResetCode,
  resetPassword,
  signIn,
  signUp,
  type CodeRedemptionInput,
  type EmailInput,
  type SignInInput,
  type SignUpInput,
} from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { useServices } from '@/services/services';
import { currentPassword, emailAddress, newPassword, requiredText } from '@/utils/fieldSchemas';
import { beginSignIn } from './signInLifecycle';

const signInSchema = z.object({ email: emailAddress, password: currentPassword });
const signUpSchema = z.object({ email: emailAddress, password: newPassword });
const codeSchema = signUpSchema.extend({ code: requiredText });
const resetRequestSchema = z.object({ email: emailAddress });

export function useSignInForm(): ApiForm<SignInInput, SignInInput> {
  const services = useServices();
  return useApiForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    sendBody: async (body) => beginSignIn(services, await signIn(body)),
  });
}

export function useSignUpForm(): ApiForm<SignUpInput, SignUpInput> {
  const services = useServices();
  return useApiForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    sendBody: async (body) => beginSignIn(services, await signUp(body)),
  });
}

export function useResetRequestForm(
  email: string,
  onSent: (email: string) => void,
): ApiForm<EmailInput, EmailInput> {
  return useApiForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    sendBody: (body) => requestResetCode(body).then(() => body.email),
    onSuccess: onSent,
  });
}

export function useCodeForm(
  purpose: 'invite' | 'reset',
  email: string,
): ApiForm<CodeRedemptionInput, CodeRedemptionInput> {
  const services = useServices();
  const redeemCode = purpose === 'invite' ? acceptInvite : resetPassword;
  return useApiForm({
    schema: codeSchema,
    defaultValues: { email, code: '', password: '' },
    sendBody: async (body) => beginSignIn(services, await redeemCode(body)),
  });
}
