import type { ReactElement } from 'react';

import { ProgressRim } from '../components/ProgressRim';
import { WatchPrompt } from '../components/WatchPrompt';

/** The last screen of a measurement. It has no button, because it closes by itself. */
export function DonePrompt({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <WatchPrompt
      icon="checkmark-circle"
      tone="success"
      title={title}
      hint={hint}
      rim={<ProgressRim segmentCount={1} filledCount={1} isComplete />}
    />
  );
}
