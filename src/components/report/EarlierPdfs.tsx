import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { OpenSheet } from '@/hooks/shared/useSystemSheet';
import { nameOf } from '@/rules/shared/paths';
import { sharePdf } from '@/services/report/sendOut';
import { earlierPdfs } from '@/services/storage/pdfFiles';
import type { StoredPdf } from '@/types/report.types';
import type { Visit } from '@/types/visit.types';
import { PdfName } from './PdfName';

interface EarlierPdfsProps {
  visit: Visit;
  openSheet: OpenSheet;
  disabled?: boolean;
}

/** The reports from before the visit was reopened. Draws nothing if there are none. */
export function EarlierPdfs({ visit, openSheet, disabled }: EarlierPdfsProps): ReactNode {
  const { visits } = useServices();
  const { attempt } = useNotices();
  const [pdfs, setPdfs] = useState<StoredPdf[]>([]);
  const load = useEffectEvent(() => attempt('list the earlier PDFs', () => earlierPdfs(visit).then(setPdfs)));
  useEffect(() => void load(), [visit.pdfPath]);

  if (pdfs.length === 0) return null;
  return (
    <View>
      <Label bold size={13}>
        {`Earlier PDFs (${pdfs.length})`}
      </Label>
      {pdfs.map((pdf) => (
        <View key={pdf.path} style={styles.row}>
          <PdfName {...pdf} />
          <IconButton
            label={`Share earlier PDF ${nameOf(pdf.path)}`}
            icon="share"
            disabled={disabled}
            onPress={() => openSheet('share the report', () => sharePdf(visits, visit.id, pdf.path))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
