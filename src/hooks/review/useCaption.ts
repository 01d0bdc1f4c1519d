import { useRef, useState } from 'react';
import { MAX_CAPTION_LENGTH } from '@/constants/limits';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { lengthProblem, tidyLine } from '@/rules/shared/typedText';
import { saveCaption } from '@/services/review/photoCommands';
import type { Photo } from '@/types/photo.types';

interface Caption {
  text: string;
  problem: string | null;
  change: (text: string) => void;
}

/** Saves as it is typed. What was typed is kept by lineage, so it can never land on another photo. */
export function useCaption(photo: Photo): Caption {
  const { lineageId, caption } = photo;
  const { visits } = useServices();
  const { attempt } = useNotices();
  const [typed, setTyped] = useState<Record<string, string>>({});
  const latest = useRef(typed);
  const text = typed[lineageId] ?? caption ?? '';
  const problem = lengthProblem('A caption', tidyLine(text), MAX_CAPTION_LENGTH);

  return {
    text,
    problem: problem && `${problem}. Only the first ${MAX_CAPTION_LENGTH} are saved.`,
    change(next) {
      latest.current = { ...latest.current, [lineageId]: next };
      setTyped(latest.current);
      attempt('save the caption', () => saveCaption(visits, photo, () => latest.current[lineageId] ?? next));
    },
  };
}
