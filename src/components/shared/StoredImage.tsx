import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';
import { useFileUri } from '@/hooks/useFileUri';

/** Fills its parent with a file of the app's. Without `aria-label` it is decoration. */
export const StoredImage = memo(function StoredImage({
  path,
  style,
  ...props
}: Omit<ImageProps, 'source'> & { path: string }): ReactNode {
  const uri = useFileUri(path);
  if (!uri) return null;
  return (
    <Image
      resizeMode="contain"
      fadeDuration={0}
      {...props}
      source={{ uri }}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
});
