import { changePasswordFormSchema } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/Services';
import { Button, FormTextField, Screen, Text, useToast } from '../../../ui';
import { createSubmitHandler } from '../createSubmitHandler';
import { useUnmountedErrorToast } from '../useUnmountedErrorToast';
import { WriteError } from '../WriteError';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_FIELD_INPUT_PROPS,
} from './inputProps';

const ERROR_SUMMARY = "We couldn't confirm your new password.";

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { auth } = useServices();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(changePasswordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const mutation = useMutation({
    mutationFn: ({ currentPassword, newPassword }: z.infer<typeof changePasswordFormSchema>) =>
      auth.changePassword(currentPassword, newPassword),
    onError: useUnmountedErrorToast(ERROR_SUMMARY),
  });
  const submitForm = createSubmitHandler(form, mutation, {
    fieldsByErrorCode: { wrongPassword: 'currentPassword', weakPassword: 'newPassword' },
    onSuccess: () => {
      showToast({ icon: 'check', message: 'Your password has been changed.' });
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="Change password"
      footer={<Button label="Save password" isLoading={mutation.isPending} onPress={submitForm} />}
    >
      <Text color="textSecondary">You will be signed out on your other devices.</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
        {...NEXT_FIELD_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <WriteError summary={ERROR_SUMMARY} error={mutation.error} />
    </Screen>
  );
}
