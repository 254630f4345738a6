import { lazyChunk } from "@/shared/ui/lazy-chunk/lazy-chunk";
import { AwaitedScreen, AwaitedSection, AwaitedSheet } from "@/shared/ui/lazy-chunk/stand-ins";

const { load, part } = lazyChunk(() => import("./chunk"));

export const loadDeferred = load;

/** All that Home, a profile and a shot can be shown without. It loads right behind them. */
export const Deferred = {
  ActivityScreen: part("ActivityScreen", AwaitedScreen),
  ArrangeScreen: part("ArrangeScreen", AwaitedScreen),
  BlocksScreen: part("BlocksScreen", AwaitedScreen),
  BucketScreen: part("BucketScreen", AwaitedScreen),
  EditProfileScreen: part("EditProfileScreen", AwaitedScreen),
  EditShotScreen: part("EditShotScreen", AwaitedScreen),
  EnquiriesScreen: part("EnquiriesScreen", AwaitedScreen),
  ProviderReturnScreen: part("ProviderReturnScreen", AwaitedScreen),
  RelationsScreen: part("RelationsScreen", AwaitedScreen),
  SearchScreen: part("SearchScreen", AwaitedScreen),
  SettingsScreen: part("SettingsScreen", AwaitedScreen),
  SignInScreen: part("SignInScreen", AwaitedScreen),
  UploadScreen: part("UploadScreen", AwaitedScreen),

  EnquirySheet: part("EnquirySheet", AwaitedSheet),
  ReportSheet: part("ReportSheet", AwaitedSheet),
  SaveSheet: part("SaveSheet", AwaitedSheet),
  ZoomViewer: part("ZoomViewer", AwaitedSheet),

  LoopingVideo: part("LoopingVideo", () => null),
  OwnerDesk: part("OwnerDesk", AwaitedSection),
  ProfileAbout: part("ProfileAbout", AwaitedSection),
  ShotFacts: part("ShotFacts", AwaitedSection),
  UnpublishedRow: part("UnpublishedRow", AwaitedSection),
};
