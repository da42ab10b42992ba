import type { ReactElement } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppSelector } from '@app/redux/hooks';
import { selectIsAppReady } from '@app/features/app/slice';
import BackupScreen from '@app/features/backup/screens/BackupScreen';
import RestoreScreen from '@app/features/backup/screens/RestoreScreen';
import FamilyScreen from '@app/features/family/screens/FamilyScreen';
import JoinFamilyScreen from '@app/features/family/screens/JoinFamilyScreen';
import LeaveFamilyScreen from '@app/features/family/screens/LeaveFamilyScreen';
import AnotherDateScreen from '@app/features/memos/screens/AnotherDateScreen';
import EditMemoScreen from '@app/features/memos/screens/EditMemoScreen';
import RecentlyDeletedScreen from '@app/features/memos/screens/RecentlyDeletedScreen';
import UseByScreen from '@app/features/memos/screens/UseByScreen';
import PlaceLanguageScreen from '@app/features/places/screens/PlaceLanguageScreen';
import PlacePlayerScreen from '@app/features/places/screens/PlacePlayerScreen';
import PlaceSectionsScreen from '@app/features/places/screens/PlaceSectionsScreen';
import VenuePlacesScreen from '@app/features/places/screens/VenuePlacesScreen';
import PaywallScreen from '@app/features/plans/screens/PaywallScreen';
import ChooseLabelScreen from '@app/features/recording/screens/ChooseLabelScreen';
import RecordScreen from '@app/features/recording/screens/RecordScreen';
import UnsavedMemosScreen from '@app/features/recording/screens/UnsavedMemosScreen';
import TagNoticeScreen from '@app/features/scan/screens/TagNoticeScreen';
import TextReaderScreen from '@app/features/scan/screens/TextReaderScreen';
import LanguageScreen from '@app/features/settings/screens/LanguageScreen';
import SpeechRateScreen from '@app/features/settings/screens/SpeechRateScreen';
import { selectSettings } from '@app/features/settings/slice';
import SharedPlayerScreen from '@app/features/sharing/screens/SharedPlayerScreen';
import ShareScreen from '@app/features/sharing/screens/ShareScreen';
import ScanSheetScreen from '@app/features/tags/screens/ScanSheetScreen';
import useReducedMotion from '@app/hooks/useReducedMotion';
import FindScreen from '@app/screens/find/FindScreen';
import TagLabelScreen from '@app/screens/find/TagLabelScreen';
import LabelSeveralScreen from '@app/screens/label-several/LabelSeveralScreen';
import MemoDetailScreen from '@app/screens/memo/MemoDetailScreen';
import FeaturesScreen from '@app/screens/onboarding/FeaturesScreen';
import OnboardingScreen from '@app/screens/onboarding/OnboardingScreen';
import UseSoonScreen from '@app/screens/use-soon/UseSoonScreen';
import { usePalette } from '@app/theme/themes';
import type { Routes } from '@app/routes';

import type { StackRouter } from './createRouter';
import TabNavigator from './TabNavigator';

type Props = { router: StackRouter };

const Stack = createNativeStackNavigator<Routes>();

function RootNavigator({ router }: Props): ReactElement | null {
  const palette = usePalette();
  const reduceMotion = useReducedMotion();
  const isReady = useAppSelector(selectIsAppReady);
  const { onboardingDone } = useAppSelector(selectSettings);
  if (!isReady) return null;

  return (
    <NavigationContainer
      ref={router.containerRef}
      onReady={router.onReady}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: palette.page },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          presentation: 'card',
          animation: reduceMotion ? 'none' : 'default',
        }}
      >
        {onboardingDone ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="MemoDetail" component={MemoDetailScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="UnsavedMemos" component={UnsavedMemosScreen} />
        <Stack.Screen name="Find" component={FindScreen} />
        <Stack.Screen name="TagLabel" component={TagLabelScreen} />
        <Stack.Screen name="UseSoon" component={UseSoonScreen} />
        <Stack.Screen name="TagNotice" component={TagNoticeScreen} />
        <Stack.Screen name="TextReader" component={TextReaderScreen} />
        <Stack.Screen name="SharedPlayer" component={SharedPlayerScreen} />
        <Stack.Screen name="PlacePlayer" component={PlacePlayerScreen} />
        <Stack.Screen name="PlaceLanguage" component={PlaceLanguageScreen} />
        <Stack.Screen name="PlaceSections" component={PlaceSectionsScreen} />
        <Stack.Screen name="VenuePlaces" component={VenuePlacesScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="SpeechRate" component={SpeechRateScreen} />
        <Stack.Screen name="Family" component={FamilyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
        />
        <Stack.Screen name="Features" component={FeaturesScreen} />
        {/*
          These look like modals but are cards. A tag can open a screen over one, and
          iOS can neither push onto a true modal nor close one that is covered.
        */}
        <Stack.Group
          screenOptions={{
            animation: reduceMotion ? 'none' : 'slide_from_bottom',
            gestureEnabled: false,
          }}
        >
          <Stack.Screen name="Record" component={RecordScreen} />
          <Stack.Screen name="LabelSeveral" component={LabelSeveralScreen} />
          <Stack.Screen name="ChooseLabel" component={ChooseLabelScreen} />
          <Stack.Screen name="EditMemo" component={EditMemoScreen} />
          <Stack.Screen name="UseBy" component={UseByScreen} />
          <Stack.Screen name="AnotherDate" component={AnotherDateScreen} />
          <Stack.Screen name="JoinFamily" component={JoinFamilyScreen} />
          <Stack.Screen name="LeaveFamily" component={LeaveFamilyScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
        <Stack.Screen
          name="ScanSheet"
          component={ScanSheetScreen}
          options={{ presentation: 'transparentModal', animation: 'none' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default RootNavigator;
