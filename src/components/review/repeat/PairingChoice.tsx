import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { pairPhoto } from '@/services/review/photoCommands';
import { palette } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import { EarlierImage } from './EarlierImage';

interface PairingChoiceProps {
  photo: Photo;
  /** The last visit's photos. */
  choices: Photo[];
  /** Called at a tap that leaves the photo without a pair. */
  onLeave: () => void;
}

/** Sets, changes or removes which of the last visit's photos this one repeats. */
export function PairingChoice({ photo, choices, onLeave }: PairingChoiceProps): ReactNode {
  const { visits } = useServices();
  const { attempt, notify } = useNotices();
  const hasPair = choices.some(({ lineageId }) => lineageId === photo.pairedWith);
  const [isChoosing, setIsChoosing] = useState(!hasPair);
  const pairWith = (lineageId: string | null): Promise<boolean> =>
    attempt('change the pairing', () => pairPhoto(visits, photo, lineageId));
  const remove = async (): Promise<void> => {
    onLeave();
    if (await pairWith(null)) notify('Pairing removed', () => pairWith(photo.pairedWith));
  };

  if (!isChoosing) {
    return (
      <ButtonRow>
        <Button label="Remove pairing" onPress={remove} />
        {choices.length > 1 && <Button label="Change pairing" onPress={() => setIsChoosing(true)} />}
      </ButtonRow>
    );
  }
  return (
    <>
      <Label size={14} color="detail" aria-live="polite" maxFontSizeMultiplier={1.5}>
        Which of the last visit’s photos does it repeat?
      </Label>
      <View style={styles.choices}>
        {choices.map((choice, index) => {
          const isPaired = choice.lineageId === photo.pairedWith;
          return (
            <Tappable
              key={choice.id}
              repeatable
              aria-label={[`Pair with earlier photo ${index + 1}`, choice.caption, isPaired && 'current']
                .filter(Boolean)
                .join(', ')}
              style={[styles.choice, isPaired && styles.paired]}
              onPress={() => pairWith(choice.lineageId)}
            >
              <EarlierImage photo={choice} />
              {isPaired && (
                <View style={styles.tick}>
                  <Icon name="check" color="navy" size={16} />
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
      {hasPair ? (
        <Button label="Done" kind="main" onPress={() => setIsChoosing(false)} />
      ) : (
        <Button label="Cancel" onPress={onLeave} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    width: TOUCH_TARGET + 8,
    height: TOUCH_TARGET + 8,
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: palette.navy,
    overflow: 'hidden',
  },
  paired: { borderColor: palette.white },
  tick: { alignSelf: 'flex-start', backgroundColor: palette.white },
});
