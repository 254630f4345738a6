// biome-ignore-all lint/performance/noBarrelFile: Metro would move what several chunks share into the first load.

export { ActivityScreen } from "@/pages/activity/screens/ActivityScreen";
export { ProviderReturnScreen } from "@/pages/auth/screens/ProviderReturnScreen";
export { SignInScreen } from "@/pages/auth/screens/SignInScreen";
export { BucketScreen } from "@/pages/bucket/screens/BucketScreen";
export { EnquirySheet } from "@/pages/profile/components/get-in-touch/EnquirySheet";
export { OwnerDesk } from "@/pages/profile/components/owner-desk/OwnerDesk";
export { RelationsScreen } from "@/pages/profile/screens/RelationsScreen";
export { SearchScreen } from "@/pages/search/screens/SearchScreen";
export { BlocksScreen } from "@/pages/settings/screens/BlocksScreen";
export { SettingsScreen } from "@/pages/settings/screens/SettingsScreen";
export { SaveSheet } from "@/pages/shot/components/save-sheet/SaveSheet";
export { ShotFacts } from "@/pages/shot/components/shot-story/ShotFacts";
export { ZoomViewer } from "@/pages/shot/components/zoom-viewer/ZoomViewer";
export { EditShotScreen } from "@/pages/shot/screens/EditShotScreen";
export { ArrangeScreen } from "@/pages/studio/screens/ArrangeScreen";
export { EditProfileScreen } from "@/pages/studio/screens/EditProfileScreen";
export { EnquiriesScreen } from "@/pages/studio/screens/EnquiriesScreen";
export { UploadScreen } from "@/pages/upload/screens/UploadScreen";
export { ProfileAbout } from "@/shared/designer/profile-about/ProfileAbout";
export { ReportSheet } from "@/shared/report/ReportSheet";
export { UnpublishedRow } from "@/shared/shot/pending-row/UnpublishedRow";
export { LoopingVideo } from "@/shared/ui/looping-video/LoopingVideo";
