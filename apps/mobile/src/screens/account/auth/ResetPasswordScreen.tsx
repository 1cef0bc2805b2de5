import { resetPasswordFormSchema } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/Services';
import { announceMessage, Button, EmptyState, FormTextField, Screen } from '../../../ui';
import { createSubmitHandler } from '../createSubmitHandler';
import { ErrorBanner } from '../ErrorBanner';
import { AuthFormLayout } from './AuthFormLayout';
import { EMAIL_INPUT_PROPS } from './inputProps';

const SENT_TITLE = 'Check your e-mail';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: { email: route.params.email },
  });
  const mutation = useMutation({
    mutationFn: ({ email }: { email: string }) => auth.sendPasswordReset(email),
  });
  const submitForm = createSubmitHandler(form, mutation, {
    onSuccess: () => announceMessage(SENT_TITLE),
  });

  if (mutation.isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="mail"
          tone="primary"
          title={SENT_TITLE}
          message={`If ${mutation.variables.email} has an account, we've sent it a password reset link.`}
          action={{ label: 'Back to sign in', onPress: navigation.goBack }}
          secondaryAction={{ label: 'Use another e-mail', onPress: mutation.reset }}
        />
      </Screen>
    );
  }

  return (
    <AuthFormLayout
      title="Reset password"
      description="We'll e-mail you a link to choose a new one."
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={mutation.error} />
      <Button label="Send link" isLoading={mutation.isPending} onPress={submitForm} />
    </AuthFormLayout>
  );
}
