import { createAccountFormSchema } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';

import type { ScreenProps } from '../../../navigation/types';
import type { AccountDetails } from '../../../services/AuthService';
import { useServices } from '../../../services/Services';
import { Button, FormTextField } from '../../../ui';
import { createSubmitHandler } from '../createSubmitHandler';
import { ErrorBanner } from '../ErrorBanner';
import { AuthFormLayout } from './AuthFormLayout';
import { CredentialFields } from './CredentialFields';
import { NEW_PASSWORD_INPUT_PROPS, NEXT_FIELD_INPUT_PROPS } from './inputProps';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>) {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(createAccountFormSchema),
    defaultValues: { name: '', email: '', password: '' },
  });
  const mutation = useMutation({
    mutationFn: (details: AccountDetails) => auth.createAccount(details),
  });
  const submitForm = createSubmitHandler(form, mutation, {
    fieldsByErrorCode: { emailInUse: 'email', weakPassword: 'password' },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <AuthFormLayout
      title="Create account"
      description="Keep all your travel cards in one place."
      links={[
        { label: 'I have an account', onPress: () => navigation.replace('SignIn') },
        { label: 'Privacy', onPress: () => navigation.navigate('Privacy') },
      ]}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        {...NEXT_FIELD_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormProvider {...form}>
        <CredentialFields passwordProps={NEW_PASSWORD_INPUT_PROPS} onSubmit={submitForm} />
      </FormProvider>
      <ErrorBanner error={mutation.error} />
      <Button label="Create account" isLoading={mutation.isPending} onPress={submitForm} />
    </AuthFormLayout>
  );
}
