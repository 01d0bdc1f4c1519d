import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { OpenSheet } from '@/hooks/shared/useSystemSheet';
import { issuedPdfText } from '@/rules/report/revisions';
import { sharePdf } from '@/services/report/sendOut';
import { readIssuedPdfs } from '@/services/storage/pdfFiles';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { IssuedPdf, Visit } from '@/types/visit.types';

interface EarlierPdfsProps {
  visit: Visit;
  openSheet: OpenSheet;
  disabled?: boolean;
}

/** The reports from before the visit was reopened, latest first. Draws nothing if there are none. */
export function EarlierPdfs({ visit, openSheet, disabled }: EarlierPdfsProps): ReactNode {
  const { visits } = useServices();
  const { attempt } = useNotices();
  const [pdfs, setPdfs] = useState<IssuedPdf[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const load = useEffectEvent(() =>
    attempt('list the earlier PDFs', async () => setPdfs((await readIssuedPdfs(visit)).earlier.reverse())),
  );
  useEffect(() => void load(), [visit.pdfPath]);

  if (pdfs.length === 0) return null;
  return (
    <View style={styles.list}>
      <Tappable aria-expanded={isOpen} style={styles.row} onPress={() => setIsOpen(!isOpen)}>
        <Label bold size={14} style={styles.text}>
          {`Earlier PDFs (${pdfs.length})`}
        </Label>
        <View style={styles.arrow}>
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
        </View>
      </Tappable>
      {isOpen &&
        pdfs.map((pdf) => (
          <View key={pdf.path} style={styles.row}>
            <Label size={13} color="detail" style={styles.text}>
              {issuedPdfText(pdf)}
            </Label>
            <IconButton
              label={`Share earlier PDF: ${issuedPdfText(pdf)}`}
              icon="share"
              disabled={disabled}
              onPress={() => openSheet('share the report', () => sharePdf(visits, visit.id, pdf.path))}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  text: { flex: 1 },
  arrow: { width: TOUCH_TARGET, alignItems: 'center' },
});
