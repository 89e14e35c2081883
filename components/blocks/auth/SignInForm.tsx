import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Hint, Text } from '@/components/universal/display/Text';
import { ErrorNotice } from '@/components/universal/feedback/Notice';
import { Button } from '@/components/universal/form/Button';
import { SubmitButton } from '@/components/universal/form/SubmitButton';
import { usePasskeysWork, useServerInfo } from '@/hooks/account';
import { requestCode, signInWithCode } from '@/lib/auth/client';
import { signInWithPasskey } from '@/lib/auth/passkeys';
import { addressInput } from '@/types/inputs';
import { CodeForm } from './CodeForm';
import { EmailField } from './EmailField';

const Title = ({ children }: { children: string }) => (
  <Text role="heading" size={24} weight={700}>
    {children}
  </Text>
);

export function SignInForm() {
  const server = useServerInfo();
  const passkeysWork = usePasskeysWork();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressInput),
    defaultValues: { email: '' },
  });
  // The server may have been unreachable when this screen opened.
  const send = useMutation({
    mutationFn: requestCode,
    onSuccess: () => server.data ?? server.refetch(),
  });
  const passkey = useMutation({ mutationFn: signInWithPasskey });
  const submit = handleSubmit(({ email }) => send.mutate(email));

  if (send.isSuccess) {
    const email = send.variables;
    return (
      <>
        <Title>Enter your code</Title>
        <CodeForm email={email} action="Sign in" onCode={(code) => signInWithCode(email, code)} />
        <Button
          label="Use another address"
          variant="ghost"
          className="-mt-3"
          onPress={send.reset}
        />
      </>
    );
  }
  return (
    <>
      <Title>Sign in</Title>
      <Hint>We mail you a one-time code. If you are new, it also creates your account.</Hint>
      <EmailField
        control={control}
        label="E-mail address"
        autoComplete="email"
        onSubmitEditing={submit}
      />
      <SubmitButton label="Send code" action={send} saves={false} onPress={submit} />
      {passkeysWork && (
        <>
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-border" />
            <Hint size={12}>or</Hint>
            <View className="h-px flex-1 bg-border" />
          </View>
          <ErrorNotice error={passkey.error} />
          <Button
            label="Use a passkey"
            icon="fingerprint"
            variant="outline"
            busy={passkey.isPending}
            onPress={passkey.mutate}
          />
        </>
      )}
    </>
  );
}
