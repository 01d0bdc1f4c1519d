import { memo, useState, type ReactNode } from 'react';
import { Image, Platform, StyleSheet, type ImageProps } from 'react-native';
import { useFileUri } from '@/hooks/shared/useFileUri';
import { folderOf } from '@/rules/shared/paths';
import type { Size } from '@/types/geometry.types';

const IOS_DETAIL = 3;

interface StoredImageProps extends Pick<ImageProps, 'resizeMode'> {
  path: string;
  /** The parent's size, for a picture that can be zoomed. */
  zoomArea?: Size;
  /** A smaller file of the same photo, shown until a first picture is drawn. */
  placeholder?: string;
  /** Shown if the file is missing or cannot be drawn. */
  failure?: ReactNode;
  /** The picture has loaded, or failed to. */
  onSettled?: () => void;
}

/** Phones decode an image at the size of its view, which zooming would only enlarge. */
function fullDetail({ width, height }: Size): Pick<ImageProps, 'resizeMethod' | 'style'> {
  if (Platform.OS !== 'ios') return { resizeMethod: 'none' };
  const enlarged = { width: width * IOS_DETAIL, height: height * IOS_DETAIL };
  const shrunk = { transformOrigin: 'top left', transform: [{ scale: 1 / IOS_DETAIL }] };
  return { style: [StyleSheet.absoluteFill, enlarged, shrunk] };
}

/**
 * Fills its parent with one of a photo's files, as decoration. When that gives way to another picture of the
 * same photo, such as its stamp, the old one stays underneath until the new one is drawn.
 */
export const StoredImage = memo(function StoredImage({
  path,
  resizeMode = 'contain',
  zoomArea,
  placeholder,
  failure,
  onSettled,
}: StoredImageProps): ReactNode {
  const uri = useFileUri(path);
  const [drawn, setDrawn] = useState<{ key: string; folder: string; image: ReactNode }>();
  const [failedPath, setFailedPath] = useState<string>();
  if (uri === null) return failure;

  // iOS decodes a file once for each view, so more detail takes a new view. A browser always has it all.
  const key = zoomArea && Platform.OS !== 'web' ? `${path} in detail` : path;
  const folder = folderOf(path);
  const settle = (isLoaded: boolean): void => {
    setDrawn({ key, folder, image });
    setFailedPath(isLoaded ? undefined : path);
    onSettled?.();
  };
  const image: ReactNode = uri && (
    <Image
      key={key}
      source={{ uri }}
      // A browser would otherwise draw a first frame without the picture.
      defaultSource={Platform.OS === 'web' ? { uri } : undefined}
      resizeMode={resizeMode}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      {...(zoomArea && fullDetail(zoomArea))}
      // Android sends no onLoadEnd after a failure.
      onLoad={() => settle(true)}
      onError={() => settle(false)}
    />
  );
  const earlier = drawn?.folder === folder ? drawn : undefined;
  return (
    <>
      {!earlier && placeholder && <StoredImage path={placeholder} />}
      {[earlier?.key !== key && earlier?.image, image]}
      {failedPath === path && failure}
    </>
  );
});
