// The First aid tab: search above the life-saving guides and the full list.
import { type ReactElement, useEffect, useState } from 'react';

import { CardCatalogue } from '@/components/first-aid/CardCatalogue';
import { CardSearchResults } from '@/components/first-aid/CardSearchResults';
import { IncidentShortcuts } from '@/components/first-aid/IncidentShortcuts';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SearchField } from '@/components/ui/SearchField';
import { getCardSearch } from '@/src/cards/search';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';

export function CardListScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const hasOpenIncident = useOpenIncident() !== null;
  const isKeyboardVisible = useIsKeyboardVisible();

  // The index is built after the list has appeared, so that neither it nor a keystroke waits.
  useEffect(() => {
    const timer = setTimeout(getCardSearch);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ScreenLayout
      eyebrow="First aid"
      title="What do you see?"
      header={
        <SearchField
          label="Search first aid"
          placeholder="Tingling, sting, blood…"
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={hasOpenIncident && !isKeyboardVisible && <IncidentShortcuts />}
      scrollKey={query.trim()}
    >
      {isSearching ? (
        <CardSearchResults cards={getCardSearch()(query)} onClear={() => setQuery('')} />
      ) : (
        <CardCatalogue />
      )}
    </ScreenLayout>
  );
}
