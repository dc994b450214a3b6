import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { MediaPicker, PickedFile } from "../MediaPicker";

const MAX_PHOTO_SIDE = 2048;
const JPEG_QUALITY = 0.85;

export const systemMediaPicker: MediaPicker = {
  async pickFromLibrary(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // Converts HEVC to H.264, which every Android phone plays.
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Compatible,
      shouldDownloadFromNetwork: true,
    });
    return convertAssets(result, convertAsset);
  },

  async captureWithCamera(kind) {
    const result = await launchCameraAsync({
      mediaTypes: kind === "video" ? "videos" : "images",
    });
    return convertAssets(result, convertAsset);
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      multiple: true,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      kind: "file",
      uri,
      fileName: name,
      mimeType: mimeType || "application/octet-stream",
    }));
  },

  async pickSquarePhoto(source) {
    const launchPicker =
      source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launchPicker({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    return convertAssets(result, resizePhoto);
  },
};

/** Converts one asset at a time, because a decoded photo takes about 50 MB. */
async function convertAssets(
  { assets }: ImagePickerResult,
  convert: (asset: ImagePickerAsset) => Promise<PickedFile>,
): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const asset of assets ?? []) {
    files.push(await convert(asset));
  }
  return files;
}

async function convertAsset(asset: ImagePickerAsset): Promise<PickedFile> {
  const { uri, width, height, mimeType } = asset;
  if (asset.type === "video") {
    return {
      kind: "video",
      uri,
      width,
      height,
      fileName: asset.fileName ?? "video.mp4",
      mimeType: mimeType ?? "video/mp4",
      durationMs: asset.duration ?? undefined,
    };
  }
  if (mimeType === "image/gif") {
    return {
      kind: "animation",
      uri,
      width,
      height,
      fileName: "animation.gif",
      mimeType,
    };
  }
  return resizePhoto(asset);
}

/** Encoding the photo again also converts HEIC and removes its metadata. */
async function resizePhoto({
  uri,
  width,
  height,
  mimeType,
}: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(
      width > height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE },
    );
  }
  const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return {
    kind: "image",
    uri: result.uri,
    width: result.width,
    height: result.height,
    fileName: `image.${format}`,
    mimeType: `image/${format}`,
  };
}
