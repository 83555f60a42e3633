import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import mark from '@/assets/mark.png';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Heading } from '@/components/Text';
import { accentGradient, radii } from '@/constants/theme';
import { resumeSignIn, signIn } from '@/device/signIn';

type Progress = 'busy' | 'idle' | 'failed';

const outcomeOf = (step: Promise<void>): Promise<Progress> =>
  step.then(
    () => 'idle',
    () => 'failed',
  );

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress>('busy');

  useEffect(() => void outcomeOf(resumeSignIn()).then(setProgress), []);

  async function begin(): Promise<void> {
    setProgress('busy');
    setProgress(await outcomeOf(signIn()));
  }

  return (
    <Screen
      title={t('common.appName')}
      left={null}
      footer={
        <>
          {progress === 'failed' && <Callout signal="danger" message={t('shell.signIn.failed')} />}
          <Button
            online
            label={t('shell.signIn.action')}
            busy={progress === 'busy'}
            onPress={begin}
          />
        </>
      }
    >
      <Column gap={24} justify="center" style={{ flexGrow: 1, paddingHorizontal: 8 }}>
        <LinearGradient {...accentGradient} end={{ x: 1, y: 1 }} style={styles.logo}>
          <Image source={mark} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        </LinearGradient>
        <Heading centred size="display" weight="bold">
          {t('shell.signIn.headline')}
        </Heading>
        <Column gap={4}>
          <ListRow icon="school-outline" title={t('shell.signIn.lessons')} />
          <ListRow icon="car-outline" title={t('shell.signIn.rides')} />
          <ListRow icon="people-outline" title={t('shell.signIn.family')} />
          <ListRow icon="cash-outline" title={t('shell.signIn.cash')} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 112, height: 112, alignSelf: 'center', borderRadius: radii.pill },
});
