import * as z from 'zod';
import { signIn, signUp, type SignInInput, type SignUpInput } from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { useServices } from '@/services/services';
import { currentPassword, emailAddress, newPassword } from '@/utils/fieldSchemas';
import { beginSignIn } from './signInLifecycle';

const signInSchema = z.object({ email: emailAddress, password: currentPassword });
const signUpSchema = z.object({ email: emailAddress, password: newPassword });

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
