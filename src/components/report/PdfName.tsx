import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/shared/Label';
import { nameOf } from '@/rules/shared/paths';
import { sizeText } from '@/rules/shared/quantities';

export function PdfName({ path, bytes }: { path: string; bytes?: number }): ReactNode {
  return (
    <Label size={13} color="detail" style={styles.name}>
      {bytes ? `${nameOf(path)} · ${sizeText(bytes)}` : nameOf(path)}
    </Label>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, minWidth: 0 } });
