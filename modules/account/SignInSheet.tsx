import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { PASSWORD_LENGTH } from '@/constants/serverLimits';
import { loginSchema, registrationSchema } from '@/engine/api/accounts';
import { failureCodeOf } from '@/engine/api/ApiFailure';
import { signIn } from '@/services/account/signIn';
import { describeFailure } from '@/services/api/describeFailure';

export type SignInRoute = Parameters<typeof signIn>[0];

type Errors = Partial<Record<'email' | 'password' | 'form', string>>;

export function SignInSheet({ route, onClose }: Closable & { readonly route: SignInRoute }): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<Errors>({});
  const [busy, setBusy] = useState(false);
  const isNew = route === 'register';
  const title = t(isNew ? 'account.register' : 'account.signIn');

  const report = (error: unknown): void => {
    const code = failureCodeOf(error);
    setBusy(false);
    if (code === 'unauthorized') setErrors({ password: t('account.wrongSignIn') });
    else setErrors({ [code === 'email_taken' ? 'email' : 'form']: describeFailure(error) });
  };
  const submit = (): void => {
    if (busy) return;
    const { data, error } = (isNew ? registrationSchema : loginSchema).safeParse({ email, password });
    const rules = {
      email: t('account.emailRule'),
      password: isNew ? t('account.passwordRule', PASSWORD_LENGTH) : t('account.passwordMissing'),
    };
    const fields = (error?.issues ?? []).map(({ path }) => path[0] as keyof typeof rules);
    setErrors(Object.fromEntries(fields.map((field) => [field, rules[field]])));
    if (!data) return;
    setBusy(true);
    signIn(route, data.email, data.password).then(onClose, report);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label={t('account.email')}
        value={email}
        error={errors.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setEmail}
        onSubmitEditing={submit}
      />
      <TextField
        label={t('account.password')}
        value={password}
        error={errors.password}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        enterKeyHint="go"
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {!!errors.form && (
        <Typography tone="danger" role="alert">
          {errors.form}
        </Typography>
      )}
      <Button variant="primary" label={title} busy={busy} onPress={submit} />
    </Sheet>
  );
}
