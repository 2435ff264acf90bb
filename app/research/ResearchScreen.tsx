// The Research tab: a question box, and under it the answer or the state of the download.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { DownloadButton } from '@/components/research/DownloadButton';
import { ResearchContent } from '@/components/research/ResearchContent';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SearchField } from '@/components/ui/SearchField';
import { useLibrary } from '@/src/context/ResearchContext';
import { useServices } from '@/src/context/ServicesContext';
import { answerQuestion, MAX_QUESTION_LENGTH } from '@/src/research/answerQuestion';

export function ResearchScreen(): ReactElement {
  const navigation = useNavigation();
  const { packSource } = useServices();
  const library = useLibrary();
  const [typedText, setTypedText] = useState('');
  const [question, setQuestion] = useState('');
  const answer = useMemo(
    () => (question ? answerQuestion(library ?? null, question) : null),
    [library, question],
  );

  function askQuestion(text: string): void {
    Keyboard.dismiss();
    setTypedText(text);
    setQuestion(text.trim());
  }

  // An answer is never left under a question other than the one that it answers.
  function changeText(text: string): void {
    setTypedText(text);
    setQuestion('');
  }

  function renderFooter(): ReactElement | null {
    if (!answer && typedText.trim() !== '') {
      return <ActionButton label="Ask" icon="search" onPress={() => askQuestion(typedText)} />;
    }
    const canDownload = library === null && packSource.hasAddress();
    return canDownload && answer?.kind !== 'personal' ? <DownloadButton /> : null;
  }

  return (
    <ScreenLayout
      eyebrow="Research"
      title="Ask the library"
      titleAccessory={
        library && (
          <IconButton
            icon="documents-outline"
            accessibilityLabel="Papers and download"
            onPress={() => navigation.navigate('ResearchLibrary')}
          />
        )
      }
      header={
        <SearchField
          label="Your question"
          placeholder="Ask about diving medicine"
          value={typedText}
          maxLength={MAX_QUESTION_LENGTH}
          onChangeText={changeText}
          onSubmitEditing={() => askQuestion(typedText)}
        />
      }
      footer={renderFooter()}
      scrollKey={question}
    >
      <ResearchContent library={library} question={question} answer={answer} onAsk={askQuestion} />
    </ScreenLayout>
  );
}
