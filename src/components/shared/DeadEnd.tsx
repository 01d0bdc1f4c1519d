import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Navigation } from '@/types/navigation.types';
import { Button } from './Button';
import { Explanation } from './Explanation';
import { Screen } from './Screen';

/** For a screen that has nothing to show. There is always a way back to the list. */
export function DeadEnd({
  title,
  text,
  children,
}: {
  title: string;
  text?: string;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const toList = (): void => navigation.reset({ routes: [{ name: 'Visits' }] });
  return (
    <Screen title="Inspection Camera" footer={<Button label="Go to Visits" kind="main" onPress={toList} />}>
      <Explanation icon="error-outline" title={title} text={text}>
        {children}
      </Explanation>
    </Screen>
  );
}
