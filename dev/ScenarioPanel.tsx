// Lists every stand-in's scenarios as rows of chips.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChipRow, ChoiceChip } from '@/components/ui/ChoiceChip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStore } from '@/src/hooks/useStore';
import { spacing } from '@/src/ui/tokens';

import type { Scenario } from './scenario';

interface ScenarioPanelProps {
  scenarios: Scenario[];
  onRestart: () => void;
}

export function ScenarioPanel({ scenarios, onRestart }: ScenarioPanelProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <AppText variant="title">Scenarios</AppText>
      <AppText color="secondaryText">
        This is the development build. It never places a call.
      </AppText>
      <ActionButton
        label="Restart the app"
        icon="refresh"
        appearance="outline"
        onPress={onRestart}
      />
      {scenarios.map((scenario) => (
        <ScenarioOptions key={scenario.key} scenario={scenario} />
      ))}
    </ScrollView>
  );
}

function ScenarioOptions({ scenario }: { scenario: Scenario }): ReactElement {
  const selectedOption = useStore(scenario);
  return (
    <View role="radiogroup" accessibilityLabel={`Scenario ${scenario.key}`} style={styles.group}>
      <SectionLabel>{scenario.key}</SectionLabel>
      <ChipRow>
        {scenario.options.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={option}
            isSelected={option === selectedOption}
            onPress={() => scenario.setState(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg },
  group: { gap: spacing.sm },
});
