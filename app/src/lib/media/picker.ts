import { MEDIA_RULES } from "@tackwall/contract/media-rules";
import * as ImagePicker from "expo-image-picker";
import { t } from "@/lib/i18n/translate";
import { PermissionDenied, type PickedFile, type PickSource } from "./media-file";

const MEDIA_TYPES: Record<PickSource, ImagePicker.MediaType[]> = {
  library: ["images", "videos"],
  photos: ["images"],
  camera: ["images"],
  camcorder: ["videos"],
};

export const hasCamera = (): boolean => true;

/** iOS exports a video after its picker has closed, so the wait needs showing. */
export const IS_PICKING_BUSY: boolean = true;

const explain = (error: { code?: string }): never => {
  // Before Android 10 the camera asks for storage as well.
  if (error.code === "ERR_USER_REJECTED_PERMISSIONS")
    throw new PermissionDenied(t("upload.cameraDenied"));
  throw new Error(t("upload.pickFailed"));
};

/** Gives nothing when the person backs out. */
export const pickFile = async (source: PickSource): Promise<PickedFile | undefined> => {
  const isCapture = source === "camera" || source === "camcorder";
  const { granted } = await (isCapture
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted)
    throw new PermissionDenied(t(isCapture ? "upload.cameraDenied" : "upload.libraryDenied"));

  const { assets } = await (isCapture
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync)({
    mediaTypes: MEDIA_TYPES[source],
    // Anything else re-encodes pictures and flattens GIFs.
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080,
    videoMaxDuration: MEDIA_RULES.maxSeconds,
  }).catch(explain);
  const asset = assets?.[0];
  if (!asset) return undefined;
  const [width, height] = [asset.width, asset.height].map((side) => (side > 0 ? side : undefined));
  return {
    uri: asset.uri,
    width,
    height,
    durationSec: asset.duration ? asset.duration / 1000 : undefined,
  };
};
