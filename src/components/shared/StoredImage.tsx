import { memo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';
import { useFileUri } from '@/hooks/useFileUri';
import { folderOf } from '@/rules/paths';

interface StoredImageProps extends Pick<ImageProps, 'resizeMode' | 'resizeMethod' | 'style' | 'onLoadEnd'> {
  path: string;
}

/**
 * Fills its parent with one of a photo's files, as decoration. When that gives way to another file of the
 * same photo, such as its stamp, the old picture stays underneath until the new one is drawn.
 */
export const StoredImage = memo(function StoredImage({
  path,
  style,
  onLoadEnd,
  ...props
}: StoredImageProps): ReactNode {
  const uri = useFileUri(path);
  const [drawn, setDrawn] = useState<{ path: string; image: ReactNode }>();
  if (uri === null) return null;

  const image: ReactNode = uri && (
    <Image
      key={path}
      resizeMode="contain"
      fadeDuration={0}
      {...props}
      source={{ uri }}
      style={[StyleSheet.absoluteFill, style]}
      onLoadEnd={() => {
        setDrawn({ path, image });
        onLoadEnd?.();
      }}
    />
  );
  const isSwapping = drawn && drawn.path !== path && folderOf(drawn.path) === folderOf(path);
  return [isSwapping && drawn.image, image];
});
