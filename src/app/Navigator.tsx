import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { UNDO_SCREENS, useNotices } from '@/contexts/NoticeContext';
import { usePositionFollowing } from '@/hooks/location/usePositionFollowing';
import { cameraMemory } from '@/services/camera/cameraMemory';
import { palette } from '@/theme/colors';
import type { Routes } from '@/types/navigation.types';
import { browserLinks } from './browserLinks';
import { CameraScreen } from './CameraScreen';
import { CompareScreen } from './CompareScreen';
import { MarkScreen } from './MarkScreen';
import { PreviewScreen } from './PreviewScreen';
import { RemovedPhotoScreen } from './RemovedPhotoScreen';
import { RemovedScreen } from './RemovedScreen';
import { ReportScreen } from './ReportScreen';
import { RetakeScreen } from './RetakeScreen';
import { ReviewScreen } from './ReviewScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignatureScreen } from './SignatureScreen';
import { ThenAndNowScreen } from './ThenAndNowScreen';
import { VisitFormScreen } from './VisitFormScreen';
import { VisitsScreen } from './VisitsScreen';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.navy } };
// iOS's back swipe would take a stroke, a pan or a capture in progress.
const NO_SWIPE_BACK = { gestureEnabled: false };

export function Navigator(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  const { leaveScreen } = useNotices();
  const shownKey = useRef<string>(undefined);
  const followPositionOn = usePositionFollowing();
  const container = useNavigationContainerRef<Routes>();
  const onShown = (): void => {
    const shown = container.getCurrentRoute();
    if (!shown) return;
    if (shown.key !== shownKey.current) leaveScreen(UNDO_SCREENS.includes(shown.name));
    shownKey.current = shown.key;
    followPositionOn(shown.name, shown.params?.visitId);
    cameraMemory.enter(shown.params?.visitId);
  };
  return (
    <NavigationContainer
      ref={container}
      onReady={onShown}
      onStateChange={onShown}
      theme={THEME}
      linking={browserLinks}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere would go back, and so call a report off.
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      >
        <Stack.Screen name="Visits" component={VisitsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="VisitForm" component={VisitFormScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Removed" component={RemovedScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Group screenOptions={NO_SWIPE_BACK}>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="Mark" component={MarkScreen} />
          <Stack.Screen name="Retake" component={RetakeScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="ThenAndNow" component={ThenAndNowScreen} />
          <Stack.Screen name="RemovedPhoto" component={RemovedPhotoScreen} />
          <Stack.Screen name="Signature" component={SignatureScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
