import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { Explanation } from '@/components/shared/Explanation';
import { ShareErrorLogButton } from '@/components/shared/ShareErrorLogButton';
import { TapShield } from '@/components/shared/TapShield';
import { StampStage } from '@/components/stamp/StampStage';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useStartup } from '@/hooks/shared/useStartup';
import { holdSplash } from '@/services/shared/system';
import { logUncaughtErrors } from '@/services/shared/uncaughtErrors';
import { createStarter } from '@/services/startOnce';
import { palette } from '@/theme/colors';
import { Navigator } from './Navigator';

holdSplash();
logUncaughtErrors();

const startInThisRuntime = createStarter();

export function Root(): ReactNode {
  const { startup, retry } = useStartup(startInThisRuntime);
  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        {startup && 'failure' in startup && (
          <Explanation
            icon="error-outline"
            title={startup.failure}
            text="Nothing has been changed or deleted."
          >
            <Button label="Try again" kind="main" onPress={retry} />
            <ShareErrorLogButton />
          </Explanation>
        )}
        {startup && 'services' in startup && (
          <ServicesContext value={startup.services}>
            <NoticeProvider>
              <Navigator />
            </NoticeProvider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
      <StampStage />
      <TapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.navy },
});
