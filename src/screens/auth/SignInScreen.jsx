import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/auth/BrandMark';
import { PasswordField } from '@/components/auth/PasswordField';
import { SignInProblem } from '@/components/auth/SignInProblem';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSignInForm } from '@/hooks/useSignInForm';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const passwordRef = useRef(null);
  const { getInputProps, formError, isSubmitting, submit } = useSignInForm();

  return (
    <View className="flex-1 bg-header" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        {/* The form is at the end, so it stays in view when the keyboard shrinks the viewport. */}
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
          onLayout={() => scrollRef.current.scrollToEnd({ animated: false })}
        >
          <BrandMark />
          <View className="gap-4 rounded-t-sheet bg-surface px-6 pt-7" style={{ paddingBottom: insets.bottom + 20 }}>
            <Text role="heading" variant="heading">
              Sign in
            </Text>
            <TextField
              label="Username"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="username"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => passwordRef.current.focus()}
              {...getInputProps('username')}
            />
            <PasswordField ref={passwordRef} onSubmitEditing={submit} {...getInputProps('password')} />
            <SignInProblem error={formError} />
            <Button
              label={isSubmitting ? 'Signing in…' : 'Sign in'}
              isLoading={isSubmitting}
              onPress={submit}
              className="mt-1"
            />
            <Text variant="supporting" className="text-center">
              No account? Ask your dispatcher.
            </Text>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
