import { signInFormSchema } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';

import type { ScreenProps } from '../../../navigation/types';
import type { Credentials } from '../../../services/AuthService';
import { useServices } from '../../../services/Services';
import { Button } from '../../../ui';
import { createSubmitHandler } from '../createSubmitHandler';
import { hasErrorCode } from '../describeAccountError';
import { ErrorBanner } from '../ErrorBanner';
import { AuthFormLayout } from './AuthFormLayout';
import { CredentialFields } from './CredentialFields';
import { CURRENT_PASSWORD_INPUT_PROPS } from './inputProps';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const mutation = useMutation({
    mutationFn: (credentials: Credentials) => auth.signIn(credentials),
  });
  const submitForm = createSubmitHandler(form, mutation, { onSuccess: () => navigation.goBack() });

  return (
    <AuthFormLayout
      title="Sign in"
      description="Top up, buy Travelcards and see your journeys."
      links={[
        { label: 'Create account', onPress: () => navigation.replace('CreateAccount') },
        {
          label: 'Forgot password?',
          onPress: () => navigation.navigate('ResetPassword', { email: form.getValues('email') }),
        },
      ]}
    >
      <FormProvider {...form}>
        <CredentialFields
          passwordProps={{
            ...CURRENT_PASSWORD_INPUT_PROPS,
            isInvalid: hasErrorCode(mutation.error, 'invalidCredentials'),
          }}
          onSubmit={submitForm}
        />
      </FormProvider>
      <ErrorBanner error={mutation.error} />
      <Button label="Sign in" isLoading={mutation.isPending} onPress={submitForm} />
    </AuthFormLayout>
  );
}
