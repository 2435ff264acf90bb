// Chooses what the Research tab shows under its question box.
import type { ReactElement } from 'react';

import { LoadingMessage } from '@/components/ui/LoadingMessage';
import { Notice } from '@/components/ui/Notice';
import type { Answer } from '@/src/research/answerQuestion';
import type { Library } from '@/src/research/openLibrary';

import { ExampleQuestions } from './ExampleQuestions';
import { FirstAidRow } from './FirstAidRow';
import { LibraryLimits } from './LibraryLimits';
import { PackStatusCard } from './PackStatusCard';
import { PersonalQuestionAdvice } from './PersonalQuestionAdvice';
import { QuotationList } from './QuotationList';
import { StatusCard } from './StatusCard';
import { TopicList } from './TopicList';

interface ResearchContentProps {
  /** Undefined while the pack opens; null when there is none. */
  library: Library | null | undefined;
  question: string;
  answer: Answer | null;
  onAsk: (question: string) => void;
}

export function ResearchContent({
  library,
  question,
  answer,
  onAsk,
}: ResearchContentProps): ReactElement {
  if (answer?.kind === 'personal') {
    return <PersonalQuestionAdvice kind={answer.personalKind} question={question} />;
  }
  if (library === undefined) return <LoadingMessage message="Opening the library" />;
  if (library === null) {
    return (
      <>
        {answer?.kind === 'download_needed' && (
          <Notice
            title="A download is needed"
            message="The library is not on this phone, so it cannot answer yet."
            isAnnounced
          />
        )}
        <PackStatusCard />
        <LibraryLimits />
      </>
    );
  }
  if (answer?.kind === 'quotations') {
    return <QuotationList quotations={answer.quotations} corrections={answer.corrections} />;
  }
  if (answer?.kind === 'unanswered') {
    return (
      <>
        <StatusCard
          icon="help-circle"
          tone="warning"
          title="The library can't answer this"
          message="Nothing in the papers matches closely enough. Try other words or a topic below. If anyone is unwell, call now."
          isAnnounced
        />
        <FirstAidRow />
        <TopicList topics={library.topics} />
        <ExampleQuestions questions={library.exampleQuestions} onAsk={onAsk} />
      </>
    );
  }
  return (
    <>
      <ExampleQuestions questions={library.exampleQuestions} onAsk={onAsk} />
      <LibraryLimits />
      <TopicList topics={library.topics} />
    </>
  );
}
