import { useFormContext } from 'react-hook-form';

import type { Credentials } from '../../../services/AuthService';
import { FormTextField, type TextFieldProps } from '../../../ui';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_INPUT_PROPS } from './inputProps';

interface CredentialFieldsProps {
  passwordProps: Partial<TextFieldProps>;
  onSubmit: () => void;
}

/** The `email` and `password` fields of the enclosing `FormProvider`. */
export function CredentialFields({ passwordProps, onSubmit }: CredentialFieldsProps) {
  const { control, setFocus } = useFormContext<Credentials>();
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_INPUT_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        {...passwordProps}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
