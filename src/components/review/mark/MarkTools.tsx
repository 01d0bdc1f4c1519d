import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/shared/Icon';
import { Tool, ToolRow } from '@/components/shared/ToolRow';
import { useCurrentNotice, useNotices } from '@/contexts/NoticeContext';
import type { MarkEditor } from '@/hooks/review/mark/useMarkEditor';
import type { Box } from '@/types/geometry.types';

type Nudge = [label: string, icon: IconName, steps: Partial<Box>];

const MOVES: Nudge[] = [
  ['Left', 'west', { x: -1 }],
  ['Up', 'north', { y: -1 }],
  ['Down', 'south', { y: 1 }],
  ['Right', 'east', { x: 1 }],
];
const RESIZES: Nudge[] = [
  ['Narrower', 'unfold-less', { width: -1 }],
  ['Wider', 'unfold-more', { width: 1 }],
  ['Shorter', 'unfold-less', { height: -1 }],
  ['Taller', 'unfold-more', { height: 1 }],
];

/** Buttons for all that a finger does on the photo. */
export function AdjustTools({ editor }: { editor: MarkEditor }): ReactNode {
  const { picked, shapes, tool } = editor;
  const nudgeTool = ([label, icon, steps]: Nudge): ReactNode => (
    <Tool
      repeatable
      key={label}
      label={label}
      icon={icon}
      isIconTurned={'width' in steps}
      disabled={picked === null}
      onPress={() => editor.nudge(steps)}
    />
  );
  return (
    <View style={styles.adjust}>
      <ToolRow>
        <Tool
          label="Add"
          aria-label={tool === 'hide' ? 'Add box' : 'Add circle'}
          icon="add"
          disabled={!editor.stage}
          onPress={editor.addInMiddle}
        />
        {MOVES.map(nudgeTool)}
      </ToolRow>
      <ToolRow>
        <Tool
          repeatable
          label="Next"
          aria-label="Next shape"
          icon="highlight-alt"
          disabled={shapes.length === 0}
          onPress={editor.pickNext}
        />
        {RESIZES.map(nudgeTool)}
      </ToolRow>
    </View>
  );
}

/** A delete that is slow to store offers its Undo after Mark has opened, where it would pass for the editor's. */
function useOnlyUndo(): void {
  const isOffered = useCurrentNotice()?.undo !== undefined;
  const { dismiss } = useNotices();
  useEffect(() => void (isOffered && dismiss()), [isOffered, dismiss]);
}

export function MarkTools({ editor }: { editor: MarkEditor }): ReactNode {
  const { tool, picked, earlier, edit } = editor;
  useOnlyUndo();
  return (
    <ToolRow>
      <Tool
        label="Circle"
        icon="radio-button-unchecked"
        isOn={tool === 'circle'}
        onPress={() => edit({ type: 'choose', tool: 'circle' })}
      />
      <Tool
        label="Hide"
        icon="square"
        isOn={tool === 'hide'}
        onPress={() => edit({ type: 'choose', tool: 'hide' })}
      />
      <Tool
        repeatable
        label="Rotate"
        icon="rotate-90-degrees-cw"
        disabled={!editor.stage}
        onPress={() => edit({ type: 'rotate' })}
      />
      <Tool
        label="Remove"
        aria-label="Remove shape"
        icon="delete-outline"
        disabled={picked === null}
        onPress={() => edit({ type: 'remove' })}
      />
      <Tool
        repeatable
        label="Undo"
        icon="undo"
        disabled={earlier.length === 0}
        onPress={() => edit({ type: 'undo' })}
      />
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  adjust: { marginBottom: 2 },
});
