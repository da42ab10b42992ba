import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlaceVisit } from '@tapeko/data/placeVisit';
import type { TagContent } from '@tapeko/data/tags/content';
import type { Tag } from '@tapeko/data/tags/tag';

/** Why the user is asked to hold a tag. It chooses the scan sheet's words. */
export type ScanPurpose =
  'scan' | 'save' | 'blank' | 'label' | 'confirm' | 'lock' | 'share';

/** `tag` is null when only the tag's link arrived, as from a notification. */
type Scan = { scanId: string; tag: Tag | null };

export type TagNotice =
  | {
      kind:
        | 'otherPhone'
        | 'damaged'
        | 'formerTag'
        | 'unsupported'
        | 'readOnly'
        | 'tooSmall';
    }
  | { kind: 'deletedMemo'; memoId: string }
  | { kind: 'failed'; message: string };

/** Whose use-by date is being chosen. */
export type DateOwner = { memoId: string } | { draftId: string };

export type TabRoutes = {
  Home: undefined;
  Places: undefined;
  Settings: undefined;
};

export type Routes = {
  Onboarding: { step: 'scan' | 'record' | 'places' } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ScanSheet: { purpose: ScanPurpose };
  TagNotice: Scan & { content: TagContent; notice: TagNotice };
  TextReader: Scan & { text: string; lang: string };
  SharedPlayer: Scan & { shareId: string };
  /** `lang` outranks the visitor's usual languages. */
  PlacePlayer: { scanId: string; placeId: string; lang?: string };
  PlaceLanguage: { place: PlaceVisit };
  PlaceSections: { scanId: string; place: PlaceVisit };
  VenuePlaces: { venueId: string; venueName: string; fromPlaceId: string };
  Record: { draftId: string };
  LabelSeveral: { draftId: string };
  MemoDetail: { memoId: string };
  EditMemo: { memoId: string };
  UseBy: DateOwner;
  AnotherDate: DateOwner;
  UseSoon: { dueOnly: boolean };
  TagLabel: { label: string };
  UnsavedMemos: undefined;
  ChooseLabel: { draftId: string };
  Family: undefined;
  JoinFamily: { url: string };
  LeaveFamily: undefined;
  Share: { memoId: string };
  Find: undefined;
  RecentlyDeleted: undefined;
  Paywall: undefined;
  Language: undefined;
  SpeechRate: undefined;
  Backup: undefined;
  Restore: undefined;
  Features: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;

/** A route's name, followed by its parameters if it has any. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[RouteName];

/** Navigates from thunks, even before the first screen is drawn. Components use `navigation`. */
export type Router = {
  open(...destination: Destination): void;
  /** Opens in place of an earlier scan's screen, so scans do not pile up. */
  showScanResult(...destination: Destination): void;
  /** Closes the topmost screen of this name, even if another covers it. */
  close(name: RouteName): void;
  isOnTop(name: RouteName): boolean;
  whenClosed(name: RouteName): Promise<void>;
};
