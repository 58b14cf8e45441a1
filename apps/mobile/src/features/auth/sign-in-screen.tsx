import { loginRequestSchema } from '@drying/protocol/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { useInlineAction } from '../../ui/use-action';
import { EmailField, PasswordField } from './credential-fields';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const auth = useAuth();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useInlineAction(auth.signIn);
  const submit = handleSubmit((credentials) => signIn.run(credentials));

  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <View style={styles.mark}>
          <Icon source={Droplets} color="onAccent" size={32} />
        </View>
        <Column gap="xs" style={styles.heading}>
          <Text role="heading" variant="display">
            Drying Log
          </Text>
          <Text color="muted">Dry the building, keep every reading, get paid.</Text>
        </Column>
        {auth.status === 'signed_out' && auth.reason === 'expired' && (
          <Notice
            tone="warning"
            message="You were signed out. Your work is safe on this phone, and uploads when you sign in again."
          />
        )}
        <EmailField
          control={control}
          name="email"
          label="Email"
          onSubmit={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" label="Password" onSubmit={submit} />
        {signIn.errorMessage && <Notice tone="danger" message={signIn.errorMessage} />}
        <Column>
          <Button label="Sign in" isBusy={signIn.isRunning} onPress={submit} />
          <Button
            variant="plain"
            label="Forgot password?"
            onPress={() =>
              router.push({ pathname: '/reset-password', params: { email: getValues('email') } })
            }
          />
        </Column>
        <Section title="New here?">
          <ListGroup>
            <ListRow
              icon={Building}
              title="Create a company"
              subtitle="You become its admin"
              onPress={() => router.push('/create-company')}
            />
            <ListRow
              icon={Users}
              title="Join your team"
              subtitle="With an invite code"
              onPress={() => router.push('/join-company')}
            />
          </ListGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { justifyContent: 'center', paddingTop: SPACING.lg },
    mark: {
      width: 60,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.card,
      backgroundColor: colors.accent,
    },
    heading: { paddingBottom: SPACING.sm },
  }),
);
