// Questions that the installed pack is known to answer.
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { SectionLabel } from '@/components/ui/SectionLabel';

interface ExampleQuestionsProps {
  questions: string[];
  onAsk: (question: string) => void;
}

export function ExampleQuestions({ questions, onAsk }: ExampleQuestionsProps): ReactElement {
  return (
    <>
      {questions.length > 0 && <SectionLabel>Try asking</SectionLabel>}
      {questions.map((question) => (
        <NavigationRow
          key={question}
          title={question}
          icon="chatbubble-ellipses"
          onPress={() => onAsk(question)}
        />
      ))}
    </>
  );
}
